import * as ExpoNotifications from 'expo-notifications';

import { i18n } from '@/locales/i18n';

import type {
  NotificationGroup,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from './notifications';

const GROUPS: NotificationGroup[] = ['reminders', 'restTimer'];

function toPermission(
  status: ExpoNotifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Android 13 shows no permission prompt until a channel exists. On iOS this has no effect. */
async function createChannels(): Promise<void> {
  for (const group of GROUPS) {
    await ExpoNotifications.setNotificationChannelAsync(group, {
      name: i18n.t(`sync:channels.${group}`),
      importance: ExpoNotifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
}

async function replaceGroup(
  group: NotificationGroup,
  scheduled: ScheduledNotification[],
): Promise<void> {
  const prefix = `${group}:`;
  for (const { identifier } of await ExpoNotifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(prefix))
      await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
  }
  if (!(await ExpoNotifications.getPermissionsAsync()).granted) return;
  await createChannels();
  for (const { id, title, body, at, url } of scheduled) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: prefix + id,
      content: { title, body, sound: true, data: { url } },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: group,
      },
    });
  }
}

function subscribeToTaps(listener: (url: string) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
    const url = response?.notification.request.content.data?.url;
    if (typeof url !== 'string') return;
    ExpoNotifications.clearLastNotificationResponse();
    listener(url);
  }
  handleResponse(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** With no notification handler set, nothing shows while the app is open, where it gives its own cues. */
export function createDeviceNotifications(): Notifications {
  // Changes run one at a time: interleaved, an older list could be scheduled after a newer one.
  let previousChange = Promise.resolve();
  function enqueueChange(change: () => Promise<void>): Promise<void> {
    previousChange = previousChange.then(change, change);
    return previousChange;
  }

  return {
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannels();
      return toPermission(await ExpoNotifications.requestPermissionsAsync());
    },
    isTimingExact: async () => (await ExpoNotifications.getExactAlarmPermissionsAsync()).granted,
    requestExactTiming: async () =>
      (await ExpoNotifications.requestExactAlarmPermissionsAsync()).granted,
    replaceScheduled: (group, scheduled) => enqueueChange(() => replaceGroup(group, scheduled)),
    cancelAll: () => enqueueChange(ExpoNotifications.cancelAllScheduledNotificationsAsync),
    subscribeToTaps,
  };
}
