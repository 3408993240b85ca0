import { calculateAge, toCalendarDate } from '@/domain/calendar';
import type { Account, Entitlement } from '@/types/records';

export type PlanAccess = 'open' | 'awaitingApproval' | 'unpaid';

/** From this age a player needs no parent's approval. */
export const CONSENT_AGE = 16;

export function isEntitled(entitlement: Entitlement | null, now: Date): boolean {
  return (
    entitlement !== null &&
    entitlement.status !== 'expired' &&
    new Date(entitlement.expiresAt) > now
  );
}

function isAwaitingApproval(account: Account, now: Date): boolean {
  if (account.dateOfBirth === null || account.approval === 'approved') return false;
  return calculateAge(account.dateOfBirth, toCalendarDate(now)) < CONSENT_AGE;
}

export function getPlanAccess(account: Account, now: Date): PlanAccess {
  if (isAwaitingApproval(account, now)) return 'awaitingApproval';
  return isEntitled(account.entitlement, now) ? 'open' : 'unpaid';
}
