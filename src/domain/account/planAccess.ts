import { calculateAge, toCalendarDate } from '@/domain/calendar';
import type { Account, CalendarDate, Entitlement } from '@/types/records';

export type PlanAccess = 'open' | 'awaitingApproval' | 'unpaid';

/** From this age a player needs no parent's approval. */
const CONSENT_AGE = 16;

/** Returns false while `dateOfBirth` is unknown. */
export function needsParentApproval({ dateOfBirth }: Account, today: CalendarDate): boolean {
  return dateOfBirth !== null && calculateAge(dateOfBirth, today) < CONSENT_AGE;
}

export function isEntitled(entitlement: Entitlement | null, now: Date): boolean {
  return (
    entitlement !== null &&
    entitlement.status !== 'expired' &&
    new Date(entitlement.expiresAt) > now
  );
}

function isAwaitingApproval(account: Account, now: Date): boolean {
  return account.approval !== 'approved' && needsParentApproval(account, toCalendarDate(now));
}

export function getPlanAccess(account: Account, now: Date): PlanAccess {
  if (isAwaitingApproval(account, now)) return 'awaitingApproval';
  return isEntitled(account.entitlement, now) ? 'open' : 'unpaid';
}
