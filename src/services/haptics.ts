import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

const SIGNALS = {
  accepted: () => impactAsync(ImpactFeedbackStyle.Light),
  refused: () => notificationAsync(NotificationFeedbackType.Error),
  deadline: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function playHaptic(signal: keyof typeof SIGNALS): void {
  // Every signal has a visual counterpart, so a failure needs no handling.
  SIGNALS[signal]().catch(() => {});
}
