import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Lets a driver feel that it worked without looking. A phone that cannot vibrate stays still. */
export function confirmByTouch(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
