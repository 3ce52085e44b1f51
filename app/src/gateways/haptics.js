import * as Haptics from "expo-haptics";

const ignore = () => {};

/** success(), warning(), tap(). On a device that can't vibrate they do nothing. */
export const haptics = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignore),
  tap: () => Haptics.selectionAsync().catch(ignore),
};
