import {
  DEFAULT_REMINDER_PREFERENCES,
  type ReminderKind,
  type ReminderPreferences,
} from '@/domain/reminders/preferences';

import { useLocalValue } from '@/hooks/store/useLocalValue';
import { useNotificationPermission } from './useNotificationPermission';

interface ReminderPreferencesState {
  preferences: ReminderPreferences;
  /** False until the player first changes a reminder or declines the offer of one. */
  hasChosen: boolean;
  updatePreferences: (changes: Partial<ReminderPreferences>) => void;
  /** Switching on also asks for permission. The choice is kept if that is refused. */
  switchReminder: (kind: ReminderKind, isOn: boolean) => void;
}

/** Reminders ring on one phone, so their preferences stay on it. */
export function useReminderPreferences(): ReminderPreferencesState {
  const [storedPreferences, storePreferences] = useLocalValue<ReminderPreferences>('reminders');
  const { requestPermission } = useNotificationPermission();
  const preferences = storedPreferences ?? DEFAULT_REMINDER_PREFERENCES;

  function updatePreferences(changes: Partial<ReminderPreferences>): void {
    storePreferences({ ...preferences, ...changes });
  }

  function switchReminder(kind: ReminderKind, isOn: boolean): void {
    updatePreferences({ [kind]: isOn });
    if (isOn) void requestPermission();
  }

  return { preferences, hasChosen: storedPreferences !== null, updatePreferences, switchReminder };
}
