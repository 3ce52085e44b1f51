// expo-notifications cannot be imported under the Android preset, which has no mock of its channel manager.
const mockAsyncFunction = (result) => jest.fn(async () => result);

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const cancelAllScheduledNotificationsAsync = mockAsyncFunction();
export const cancelScheduledNotificationAsync = mockAsyncFunction();
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = mockAsyncFunction();
export const getAllScheduledNotificationsAsync = mockAsyncFunction([]);
export const getLastNotificationResponse = jest.fn(() => null);
export const getPermissionsAsync = mockAsyncFunction({ status: "granted" });
export const requestPermissionsAsync = mockAsyncFunction({ status: "granted" });
export const scheduleNotificationAsync = mockAsyncFunction();
export const setBadgeCountAsync = mockAsyncFunction(true);
export const setNotificationChannelAsync = mockAsyncFunction();
export const setNotificationHandler = jest.fn();
