import axios from "axios";

import { createHttp } from "../api/http";
import { removeOfflineCache } from "../store/offlineCache";
import { clearLocalNotifications, reconcileReminders } from "./localReminders";
import { readLastAlertedAt, showNotice } from "./showNotice";

// Older missed notices are left to the badge, so that one run does not play a long series of sounds.
const MAX_MISSED_NOTICES = 5;

const showMissedNotices = async (gateways, noticesNewestFirst) => {
  const lastAlertedAt = await readLastAlertedAt(gateways.storage);
  const missedNotices = noticesNewestFirst.filter(
    ({ read, createdAt }) => !read && Date.parse(createdAt) > lastAlertedAt,
  );
  for (const notice of missedNotices.slice(0, MAX_MISSED_NOTICES).reverse()) await showNotice(gateways, notice);
};

const syncWithServer = async (gateways, token) => {
  const http = createHttp(gateways.config.apiUrl);
  const options = { headers: { Authorization: `Bearer ${token}` } };
  const [notices, unread, reminders] = await Promise.all([
    http.get("/notifications", options),
    http.get("/notifications/unread", options),
    http.get("/me/reminders", options),
  ]);
  // The user can open the app and sign out while these requests are in flight.
  if ((await gateways.tokenStore.read()) !== token) return;

  await showMissedNotices(gateways, notices.data.items);
  await gateways.notifier.setBadgeCount(unread.data.count);
  await reconcileReminders(gateways, reminders.data.items, Date.parse(reminders.headers["server-time"]));
};

/** The background task: displays missed notices and reconciles the local reminders. It runs without the store. */
export const syncInBackground = async (gateways) => {
  const token = await gateways.tokenStore.read();
  if (!token) return;
  try {
    await syncWithServer(gateways, token);
  } catch (error) {
    if (!axios.isAxiosError(error)) throw error;
    // After any other failed request, the local reminders stay until the next run.
    if (error.response?.data?.error?.code !== "signed_out") return;
    await Promise.all([clearLocalNotifications(gateways), removeOfflineCache(gateways.storage)]);
  }
};
