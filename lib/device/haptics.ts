import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

export function buzzRefusal() {
  // Many tablets have no vibrator, and lose nothing by it.
  notificationAsync(NotificationFeedbackType.Error).catch(() => undefined);
}
