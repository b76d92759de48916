import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

// Alternating pause and vibration durations. From Android 13, a short vibration counts as touch
// feedback, which the user may have turned off. iOS vibrates for a fixed time.
const DEADLINE_PATTERN_MS = Platform.select({ android: [0, 600, 200, 600] });

const SIGNALS = {
  accepted: () => impactAsync(ImpactFeedbackStyle.Light),
  refused: () => notificationAsync(NotificationFeedbackType.Error),
  // Android's notification patterns peak at amplitude 60 of 255, too weak for an unprompted alert.
  deadline: async () => Vibration.vibrate(DEADLINE_PATTERN_MS),
};

export function playHaptic(signal: keyof typeof SIGNALS): void {
  // Every signal has a visual counterpart, so a failure needs no handling.
  SIGNALS[signal]().catch(() => {});
}
