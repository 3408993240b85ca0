import type { Entitlement } from '@/types/records';

import type { InMemoryApi } from './InMemoryApi';

const EXPIRES_AT = '2099-01-01T00:00:00Z';

/** Accepts the receipts of `createFakeBilling`. */
export function addEntitlementRoutes(api: InMemoryApi): void {
  api.addRoute<{ receipt: string }>('POST /entitlements', ({ body }) => {
    const { product, status } = JSON.parse(body.receipt) as Entitlement;
    return api.updateAccount({ entitlement: { product, status, expiresAt: EXPIRES_AT } });
  });
}
