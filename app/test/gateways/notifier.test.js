import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createNotifier } from "../../src/gateways/notifier";

jest.mock("expo-notifications", () => require("../support/mockNotifications"));

const NOTIFICATION = {
  id: "notice-1",
  title: "Title",
  body: "Body",
  sound: "appointment",
  data: { targetPath: "/bookings/1" },
};
const TAP_RESPONSE = {
  notification: { request: { identifier: NOTIFICATION.id, content: { data: NOTIFICATION.data } } },
};

const getLastRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];
const emitTap = (response) => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2027-06-10T08:00:00Z") }));

test.each([
  ["granted", true, "granted"],
  ["undetermined", true, "requestable"],
  ["denied", true, "requestable"],
  ["denied", false, "denied"],
])("status %s with canAskAgain %s is %s", async (status, canAskAgain, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  expect(await createNotifier().getPermission()).toBe(expected);
});

test("a notification has a banner and a sound while the app is in the foreground", async () => {
  createNotifier();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test.each([
  ["appointment", "citrine_appointment.wav"],
  ["business", "citrine_business.wav"],
  ["default", true],
])("the %s sound is requested as %s, on its own channel", async (sound, expectedSound) => {
  await createNotifier().show({ ...NOTIFICATION, sound });
  expect(getLastRequest()).toMatchObject({
    identifier: "notice-1",
    content: { sound: expectedSound },
    trigger: { channelId: sound },
  });
});

test("a scheduled notification has a date trigger at dueAt", async () => {
  await createNotifier().schedule(NOTIFICATION, "2027-06-14T08:00:00Z");
  expect(getLastRequest().trigger).toEqual({
    type: "date",
    date: Date.parse("2027-06-14T08:00:00Z"),
    channelId: "appointment",
  });
});

test("a dueAt in the past gives a trigger in the future", async () => {
  await createNotifier().schedule(NOTIFICATION, "2027-06-10T07:59:00Z");
  expect(getLastRequest().trigger.date).toBeGreaterThan(Date.now());
});

test("a scheduling failure reaches the caller", async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Failed to schedule"));
  await expect(createNotifier().show(NOTIFICATION)).rejects.toThrow("Failed to schedule");
});

test("only Android gets a named channel for each sound", async () => {
  await createNotifier().setChannelNames({ appointment: "Citas", business: "Negocio", default: "Otros" });
  const androidChannels = [
    ["appointment", { name: "Citas", sound: "citrine_appointment.wav" }],
    ["business", { name: "Negocio", sound: "citrine_business.wav" }],
    ["default", { name: "Otros" }],
  ];
  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({ android: androidChannels, ios: [] }),
  );
});

test("a tap reports the notification's data", () => {
  const handler = jest.fn();
  createNotifier().onOpen(handler);
  emitTap(TAP_RESPONSE);
  expect(handler.mock.calls).toEqual([[NOTIFICATION.data]]);
});

test("the tap that launched the app is reported once, even if it also arrives as an event", () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  createNotifier().onOpen(handler);
  expect(handler).toHaveBeenCalledWith(NOTIFICATION.data);

  emitTap(TAP_RESPONSE);
  expect(handler).toHaveBeenCalledTimes(1);
});
