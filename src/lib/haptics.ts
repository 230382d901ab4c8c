import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTICS = {
  tick: () => selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export type Haptic = keyof typeof HAPTICS;

export function playHaptic(haptic: Haptic): void {
  // Devices without a vibration motor reject the call, which needs no handling.
  HAPTICS[haptic]().catch(() => {});
}
