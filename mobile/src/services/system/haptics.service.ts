import { noop } from 'es-toolkit';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// Haptics only reinforce what the screen shows, so a phone without a vibrator is not an error.

export function playTickHaptic(): void {
  selectionAsync().catch(noop);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(noop);
}
