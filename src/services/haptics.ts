import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(kind: keyof typeof FEEDBACK): void {
  // A device without a vibration motor rejects, and the action that asked for feedback still stands.
  FEEDBACK[kind]().catch(() => undefined);
}
