import { handset, keys, pageParameters } from "./handset.js";
import { showBanner } from "./notificationBanner.js";
import { onWindow } from "./onWindow.js";

const CLOCK_POLL_INTERVAL_MS = 1000;
const TAP_EVENT = "notificationtap";
const INITIAL_STATE = { scheduled: [], displayed: [], badgeCount: 0, wasPrompted: false };

// Like the system's notification centre, this state survives a restart of the app.
const readState = () => ({ ...INITIAL_STATE, ...JSON.parse(localStorage.getItem(keys.notifier)) });
const updateState = (changes) => localStorage.setItem(keys.notifier, JSON.stringify({ ...readState(), ...changes }));

const getPermission = () => {
  const { notificationsDenied, notificationsNeedPrompt } = handset();
  if (notificationsNeedPrompt && !readState().wasPrompted) return "requestable";
  return notificationsDenied ? "denied" : "granted";
};

const cancelNotification = (id) =>
  updateState({ scheduled: readState().scheduled.filter((notification) => notification.id !== id) });

const displayNotification = (notification) => {
  if (getPermission() !== "granted") return;
  updateState({ displayed: [...readState().displayed, notification] });
  if (handset().doNotDisturb) return;
  showBanner(notification, () => window.dispatchEvent(new CustomEvent(TAP_EVENT, { detail: notification.data })));
};

const fetchDevTime = async () => {
  const response = await fetch("/dev/clock");
  return (await response.json()).now;
};

const fireDueNotifications = async () => {
  if (readState().scheduled.length === 0) return;
  const now = await fetchDevTime().catch(() => null);
  if (!now) return;
  for (const notification of readState().scheduled.filter(({ dueAt }) => dueAt <= now)) {
    cancelNotification(notification.id);
    displayNotification(notification);
  }
};

setInterval(fireDueNotifications, CLOCK_POLL_INTERVAL_MS);

/** Scheduled notifications follow the dev clock. `?notification=<id>` launches the app by a tap on a displayed one. */
export const notifier = {
  getPermission: async () => getPermission(),
  requestPermission: async () => updateState({ wasPrompted: true }),
  setChannelNames: async (channelNames) => updateState({ channelNames }),
  show: async (notification) => displayNotification(notification),
  async schedule(notification, dueAt) {
    cancelNotification(notification.id);
    updateState({ scheduled: [...readState().scheduled, { ...notification, dueAt }] });
  },
  cancel: async (id) => cancelNotification(id),
  getScheduledIds: async () => readState().scheduled.map(({ id }) => id),
  setBadgeCount: async (badgeCount) => updateState({ badgeCount }),
  clear: async () => updateState({ scheduled: [], displayed: [], badgeCount: 0 }),
  onOpen(handler) {
    const launchNotification = readState().displayed.find(({ id }) => id === pageParameters.get("notification"));
    if (launchNotification) handler(launchNotification.data);
    return onWindow([TAP_EVENT], ({ detail }) => handler(detail));
  },
};
