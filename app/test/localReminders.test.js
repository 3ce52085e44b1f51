import { DAY, MINUTE } from "@citrine/core/time";
import axios, { AxiosError } from "axios";

import { reconcileReminders } from "../src/notifications/localReminders";
import { showNotice } from "../src/notifications/showNotice";
import { syncInBackground } from "../src/notifications/syncInBackground";
import { fakeGateways } from "./support/fakeGateways";
import { fakeServer } from "./support/fakeServer";
import { CLIENT } from "./support/users";

const REMINDER = {
  id: "reminder-1",
  dueAt: "2027-06-14T08:00:00.000Z",
  sound: "appointment",
  targetPath: "/bookings/1",
};
const DUE_AT_MS = Date.parse(REMINDER.dueAt);
const NOTICE = { id: "notice-1", type: "reminder", reminderId: REMINDER.id, createdAt: REMINDER.dueAt };

let gateways;
const fireLocalCopy = () => gateways.notifier.cancel(REMINDER.id);
const getScheduledIds = () => gateways.notifier.getScheduledIds();
const failRequests = (response) => {
  axios.defaults.adapter = () => Promise.reject(Object.assign(new AxiosError("Request failed"), { response }));
};

beforeEach(async () => {
  gateways = fakeGateways(CLIENT);
  await reconcileReminders(gateways, [REMINDER], DUE_AT_MS - DAY);
});

test("the server's notice replaces a local copy that has not fired", async () => {
  await showNotice(gateways, NOTICE);
  expect(gateways.notifier.show.mock.calls).toMatchObject([[{ id: REMINDER.id }]]);
  expect(await getScheduledIds()).toEqual([]);
});

test("the server's notice is not displayed after its local copy has fired", async () => {
  await fireLocalCopy();
  await reconcileReminders(gateways, [], DUE_AT_MS + MINUTE);
  await showNotice(gateways, NOTICE);
  expect(gateways.notifier.show).not.toHaveBeenCalled();
});

test("a reminder that arrives twice at the same time is displayed once", async () => {
  await Promise.all([showNotice(gateways, NOTICE), showNotice(gateways, NOTICE)]);
  expect(gateways.notifier.show).toHaveBeenCalledTimes(1);
});

test("a copy that fired early by the server's clock is not scheduled again", async () => {
  await fireLocalCopy();
  await reconcileReminders(gateways, [REMINDER], DUE_AT_MS - MINUTE);
  expect(await getScheduledIds()).toEqual([]);
});

test("a copy whose alarm is late stays scheduled after the server stops listing it", async () => {
  await reconcileReminders(gateways, [], DUE_AT_MS + 10 * MINUTE);
  expect(await getScheduledIds()).toEqual([REMINDER.id]);
});

test("a reminder that was removed is scheduled again when it is listed again", async () => {
  await reconcileReminders(gateways, [], DUE_AT_MS - DAY);
  await reconcileReminders(gateways, [REMINDER], DUE_AT_MS - DAY);
  expect(await getScheduledIds()).toEqual([REMINDER.id]);
});

test("the background task keeps the reminders when the server is unreachable", async () => {
  failRequests(undefined);
  await syncInBackground(gateways);
  expect(await getScheduledIds()).toEqual([REMINDER.id]);
});

test("the background task removes the reminders when the session was revoked", async () => {
  failRequests({ status: 401, data: { error: { code: "signed_out" } } });
  await syncInBackground(gateways);
  expect(await getScheduledIds()).toEqual([]);
});

test("the background task removes the offline cache when the session was revoked", async () => {
  await gateways.storage.write("offlineCache", { userId: CLIENT.id });
  failRequests({ status: 401, data: { error: { code: "signed_out" } } });
  await syncInBackground(gateways);
  expect(await gateways.storage.read("offlineCache")).toBeNull();
});

test("the background task displays nothing when the user signs out during its requests", async () => {
  fakeServer({
    "GET /notifications": { items: [NOTICE] },
    "GET /notifications/unread": { count: 1 },
    "GET /me/reminders": { items: [] },
  });
  await Promise.all([syncInBackground(gateways), gateways.tokenStore.clear()]);
  expect(gateways.notifier.show).not.toHaveBeenCalled();
});
