import { calculateAge } from '@/domain/calendar';
import { useAuthStore } from '@/store/authStore';
import type { Account } from '@/types/records';

import { useToday } from './useToday';

export function useAccount(): Account {
  const account = useAuthStore((state) => state.account);
  if (account === null) throw new Error('useAccount was called while signed out.');
  return account;
}

export function usePlayerAge(): number {
  const { dateOfBirth } = useAccount();
  const today = useToday();
  if (dateOfBirth === null)
    throw new Error('usePlayerAge was called while account.dateOfBirth is null.');
  return calculateAge(dateOfBirth, today);
}
