import { calculateAge } from '@/domain/calendar';
import { useAuthStore } from '@/store/authStore';
import type { Account, CalendarDate, Country } from '@/types/records';

import { useToday } from '@/hooks/time/useToday';

export function useAccount(): Account {
  const account = useAuthStore((state) => state.account);
  if (account === null) throw new Error('useAccount was called while signed out.');
  return account;
}

export function useDateOfBirth(): CalendarDate {
  const { dateOfBirth } = useAccount();
  if (dateOfBirth === null)
    throw new Error('useDateOfBirth was called while account.dateOfBirth is null.');
  return dateOfBirth;
}

export function usePlayerAge(): number {
  return calculateAge(useDateOfBirth(), useToday());
}

export function usePlayerCountry(): Country {
  return useAccount().country ?? 'other';
}
