import type {
  NotificationGroup,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@/services/notifications';

interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  hasExactTiming: boolean;
  scheduled: Record<NotificationGroup, ScheduledNotification[]>;
  emitTap(url: string): void;
}

/** Records what the app schedules. A permission request is granted unless `permission` is already denied. */
export function createFakeNotifications(
  permission: NotificationPermission = 'undetermined',
): FakeNotifications {
  const tapListeners = new Set<(url: string) => void>();
  const fake: FakeNotifications = {
    permission,
    hasExactTiming: true,
    scheduled: { reminders: [], restTimer: [] },
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = 'granted';
      return fake.permission;
    },
    isTimingExact: async () => fake.hasExactTiming,
    async requestExactTiming() {
      fake.hasExactTiming = true;
      return true;
    },
    async replaceScheduled(group, scheduled) {
      fake.scheduled[group] = fake.permission === 'granted' ? scheduled : [];
    },
    async cancelAll() {
      fake.scheduled = { reminders: [], restTimer: [] };
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    emitTap: (url) => tapListeners.forEach((listener) => listener(url)),
  };
  return fake;
}
