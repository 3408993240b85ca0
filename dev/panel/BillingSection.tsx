import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { submitReceipt } from '@/services/api/account';
import { updateAccount } from '@/services/authentication';
import { useAuthStore } from '@/store/authStore';
import type { Entitlement } from '@/types/records';

import type { FakeBilling, PurchaseOutcome } from '../billing.fake';

const STATUSES: Entitlement['status'][] = ['trial', 'active', 'expired'];
const OUTCOMES: PurchaseOutcome[] = ['completed', 'cancelled', 'failed', 'timedOut'];

export function BillingSection({ billing }: { billing: FakeBilling }): ReactElement | null {
  const account = useAuthStore((state) => state.account);
  if (account === null) return null;

  async function setStatus(status: Entitlement['status']): Promise<void> {
    const receipt = billing.setEntitlementStatus(status);
    await updateAccount(await submitReceipt(receipt));
  }

  return (
    <>
      <SectionLabel>{`Subscription: ${account.entitlement?.status ?? 'none'}`}</SectionLabel>
      <View className="flex-row flex-wrap gap-2">
        {STATUSES.map((status) => (
          <Button
            key={status}
            size="small"
            variant="secondary"
            label={status}
            onPress={() => void setStatus(status)}
          />
        ))}
      </View>
      <SectionLabel>How the next purchases end</SectionLabel>
      <View className="flex-row flex-wrap gap-2">
        {OUTCOMES.map((outcome) => (
          <Button
            key={outcome}
            size="small"
            variant="secondary"
            label={outcome === 'timedOut' ? 'timed out' : outcome}
            onPress={() => billing.setPurchaseOutcome(outcome)}
          />
        ))}
      </View>
    </>
  );
}
