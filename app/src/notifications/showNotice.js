import { showReminderOnce } from "./localReminders";

// The `createdAt` of the newest notice that the user was alerted to, by a notification or by the unread badge.
const LAST_ALERTED_STORAGE_KEY = "lastAlertedAt";

/** The fields that `openNotice` needs when the notification is tapped. */
const DATA_FIELDS = ["id", "type", "side", "businessId", "targetPath"];

export const readLastAlertedAt = async (storage) => (await storage.read(LAST_ALERTED_STORAGE_KEY)) ?? 0;

export const advanceLastAlertedAt = async (storage, createdAt) =>
  storage.write(LAST_ALERTED_STORAGE_KEY, Math.max(await readLastAlertedAt(storage), Date.parse(createdAt)));

/** Displays one of the server's notices as a system notification, if the user permits notifications. */
export const showNotice = async (gateways, notice) => {
  const { notifier, storage } = gateways;
  if ((await notifier.getPermission()) !== "granted") return;

  const { id, reminderId, title, body, sound, createdAt } = notice;
  const data = Object.fromEntries(DATA_FIELDS.filter((field) => notice[field]).map((field) => [field, notice[field]]));
  const notification = { id: reminderId ?? id, title, body, sound, data };

  if (reminderId) await showReminderOnce(gateways, notification, createdAt);
  else await notifier.show(notification);
  await advanceLastAlertedAt(storage, createdAt);
};
