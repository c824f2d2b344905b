import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

// A device that cannot vibrate is no reason to disturb anyone.
const feel = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
  tap: (): void => feel(impactAsync(ImpactFeedbackStyle.Light)),
  select: (): void => feel(selectionAsync()),
  success: (): void => feel(notificationAsync(NotificationFeedbackType.Success)),
  error: (): void => feel(notificationAsync(NotificationFeedbackType.Error)),
};
