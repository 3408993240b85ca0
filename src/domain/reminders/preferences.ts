import type { TimeOfDay } from '@/types/records';

export type ReminderKind = 'checkIn' | 'session' | 'matchWarmUp' | 'headInjury';

export interface ReminderPreferences extends Record<ReminderKind, boolean> {
  checkInTime: TimeOfDay;
  sessionTime: TimeOfDay;
}

/** The head-injury reminder starts on, so that it works for a player who never opened Settings. */
export const DEFAULT_REMINDER_PREFERENCES: ReminderPreferences = {
  checkIn: false,
  session: false,
  matchWarmUp: false,
  headInjury: true,
  checkInTime: '07:30',
  sessionTime: '17:00',
};
