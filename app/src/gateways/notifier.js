import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

// Keyed by a notice's `sound`, which is also its Android channel id. Android fixes a channel's sound at creation, so a
// different file needs a new channel id. A channel without a `sound` key plays the system's default.
const CHANNELS = {
  appointment: { importance: Notifications.AndroidImportance.HIGH, sound: "citrine_appointment.wav" },
  business: { importance: Notifications.AndroidImportance.HIGH, sound: "citrine_business.wav" },
  default: { importance: Notifications.AndroidImportance.DEFAULT },
};

const FOREGROUND_BEHAVIOUR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// iOS truncates a trigger's date to whole seconds, and rejects one that is not in the future.
const MIN_TRIGGER_DELAY_MS = 2000;

// Android 13+ reports "denied" before the first prompt, so only `canAskAgain` tells the two states apart.
const toPermission = ({ status, canAskAgain }) => {
  if (status === "granted") return "granted";
  return canAskAgain ? "requestable" : "denied";
};

const submitRequest = ({ id, title, body, sound, data }, trigger) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: CHANNELS[sound]?.sound ?? true },
    trigger: { ...trigger, channelId: sound },
  });

const subscribeToTaps = (handler) => {
  let handledId;
  const handleResponse = ({ notification: { request } }) => {
    Notifications.clearLastNotificationResponse();
    // The tap that launches the app can arrive both as the last response and as an event.
    if (request.identifier !== handledId) handler(request.content.data);
    handledId = request.identifier;
  };

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
};

/**
 * Local notifications. A notification is `{id, title, body, sound, data}`, and replaces any other with its id.
 *
 * async getPermission() → "granted" | "requestable" | "denied"
 * async requestPermission() shows the system prompt
 * async setChannelNames({appointment, business, default}) creates or renames the Android channels
 * async show(notification), schedule(notification, dueAt), cancel(id), getScheduledIds()
 * async setBadgeCount(count) sets the count on the app's icon
 * async clear() removes every scheduled and displayed notification, and the badge
 * onOpen(handler(data)) → unsubscribe; it also reports the tap that launched the app
 */
export const createNotifier = () => {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOUR });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: () => Notifications.requestPermissionsAsync(),
    async setChannelNames(names) {
      if (Platform.OS !== "android") return;
      for (const [channelId, channel] of Object.entries(CHANNELS)) {
        await Notifications.setNotificationChannelAsync(channelId, { ...channel, name: names[channelId] });
      }
    },
    show: (notification) => submitRequest(notification),
    schedule: (notification, dueAt) =>
      submitRequest(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(Date.parse(dueAt), Date.now() + MIN_TRIGGER_DELAY_MS),
      }),
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async getScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    setBadgeCount: (count) => Notifications.setBadgeCountAsync(count),
    clear: () =>
      Promise.all([
        Notifications.cancelAllScheduledNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
        Notifications.setBadgeCountAsync(0),
      ]),
    onOpen: subscribeToTaps,
  };
};
