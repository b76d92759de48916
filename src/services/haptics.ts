import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Vibration } from 'react-native';

const SIGNALS = {
  accepted: () => impactAsync(ImpactFeedbackStyle.Light),
  refused: () => notificationAsync(NotificationFeedbackType.Error),
  // Android's notification patterns peak at amplitude 60 of 255, too weak for an unprompted alert.
  deadline: async () => Vibration.vibrate(),
};

export function playHaptic(signal: keyof typeof SIGNALS): void {
  // Every signal has a visual counterpart, so a failure needs no handling.
  SIGNALS[signal]().catch(() => {});
}
