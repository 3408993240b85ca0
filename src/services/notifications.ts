export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Each group is replaced as a whole, and has its own channel on Android. */
export type NotificationGroup = 'reminders' | 'restTimer';

export interface ScheduledNotification {
  /** Unique within its group. */
  id: string;
  title: string;
  body: string;
  at: Date;
  /** The route that a tap opens. */
  url: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if it can still be shown, and returns the resulting permission. */
  requestPermission(): Promise<NotificationPermission>;
  /** False while Android may deliver a notification minutes late, its default from Android 14. */
  isTimingExact(): Promise<boolean>;
  /** Opens the system's setting, and returns `isTimingExact` once the player is back. */
  requestExactTiming(): Promise<boolean>;
  replaceScheduled(group: NotificationGroup, scheduled: ScheduledNotification[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (url: string) => void): () => void;
}
