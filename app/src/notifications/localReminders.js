import { DAY, HOUR, toMs } from "@citrine/core/time";

// Holds `{[reminderId]: dueAt}` for each reminder that was handed to the notifier. The system does not report what it
// displayed while the app was closed, so a recorded id that is no longer scheduled counts as displayed.
const STORAGE_KEY = "localReminders";

// Without the exact-alarm permission, Android can fire a notification up to an hour late.
const MAX_ALARM_DELAY_MS = HOUR;
// The server sends no reminder after its appointment starts, which is at most a day after `dueAt`.
const RECORD_RETENTION_MS = DAY;

// Each operation reads and then writes both the records and the notifier, so two must not interleave.
let lastOperation = Promise.resolve();
const runExclusively = (operation) => {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
};

const readState = async ({ notifier, storage }) => {
  const records = (await storage.read(STORAGE_KEY)) ?? {};
  const scheduledIds = await notifier.getScheduledIds();
  return { records, scheduledIds, displayedIds: Object.keys(records).filter((id) => !scheduledIds.includes(id)) };
};

const removeObsoleteReminders = async (gateways, reminders, now) => {
  const { records, scheduledIds } = await readState(gateways);
  const isListed = (id) => reminders.some((reminder) => reminder.id === id);
  // The server stops listing a reminder once it is due, even if the phone has yet to fire it.
  const isAboutToFire = (id) => records[id] <= now && now - records[id] < MAX_ALARM_DELAY_MS;
  const obsoleteIds = scheduledIds.filter((id) => !isListed(id) && !isAboutToFire(id));

  const retainedRecords = Object.entries(records).filter(
    ([id, dueAt]) => !obsoleteIds.includes(id) && now - dueAt < RECORD_RETENTION_MS,
  );
  // Written first, so that an interruption cannot make a cancelled reminder count as displayed.
  await gateways.storage.write(STORAGE_KEY, Object.fromEntries(retainedRecords));
  for (const id of obsoleteIds) await gateways.notifier.cancel(id);
};

// Scheduling an id again updates its wording, and restores the alarms that Android drops on a force-stop.
const scheduleReminders = async (gateways, reminders) => {
  const { records, displayedIds } = await readState(gateways);
  for (const { id, dueAt, title, body, sound, targetPath } of reminders) {
    if (displayedIds.includes(id)) continue;
    const data = { type: "reminder", side: "client", reminderId: id, targetPath };
    await gateways.notifier.schedule({ id, title, body, sound, data }, dueAt);
    records[id] = toMs(dueAt);
  }
  await gateways.storage.write(STORAGE_KEY, records);
};

/** Makes the scheduled notifications match `reminders`, the items of `GET /me/reminders`. `now` is the server's time. */
export const reconcileReminders = (gateways, reminders, now) =>
  runExclusively(async () => {
    await removeObsoleteReminders(gateways, reminders, now);
    if ((await gateways.notifier.getPermission()) === "granted") await scheduleReminders(gateways, reminders);
  });

/** Displays the server's `notification` in place of the local copy with its id, unless that copy has already fired. */
export const showReminderOnce = (gateways, notification, sentAt) =>
  runExclusively(async () => {
    const { records, displayedIds } = await readState(gateways);
    if (displayedIds.includes(notification.id)) return;
    await gateways.notifier.cancel(notification.id);
    await gateways.notifier.show(notification);
    await gateways.storage.write(STORAGE_KEY, { ...records, [notification.id]: toMs(sentAt) });
  });

export const clearLocalNotifications = ({ notifier, storage }) =>
  runExclusively(() => Promise.all([notifier.clear(), storage.remove(STORAGE_KEY)]));
