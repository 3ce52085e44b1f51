import { signUp } from "@citrine/dev/kit/people.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { button, expect, heading, tab, tap, test, text } from "../support/journey.js";
import {
  changeSystemSettings,
  expectNotifier,
  getBanner,
  readNotifier,
  restartAndWaitForSocket,
} from "../support/notifications.js";

const WITH_BANNERS = { handset: { doNotDisturb: false } };

const createSalonAndClient = (server) => Promise.all([openSalon(server), signUp(server)]);
const listNotices = async (person) => (await person.get("/notifications")).items;
const cancelAsOwner = (salon, booking) =>
  salon.owner.post(`/appointments/${booking.id}/status`, { status: "cancelled" });

const turnOffToggle = async (openPhone, person, title) => {
  const page = await openPhone(person, { link: "citrine://notifications" });
  await tap(page, "Notification settings");
  await Promise.all([
    page.waitForResponse((response) => response.request().postData()?.includes("notifPrefs")),
    page.getByRole("switch", { name: title, checked: true }).click(),
  ]);
  await expect(page.getByRole("switch", { name: title })).not.toBeChecked();
  return page;
};

test("the owner's bell counts new bookings until they are opened or marked as read", async ({ server, openPhone }) => {
  const [salon, client] = await createSalonAndClient(server);
  const page = await openPhone(salon.owner);
  for (const time of ["09:00", "10:00", "11:00"]) await salon.book(client, time);

  await tap(page, "Notifications, 3 unread");
  await tap(page, /New booking.*10:00/);
  await expect(heading(page, "Appointment")).toBeVisible();
  await expectNotifier(page, "badgeCount").toBe(2);

  await tap(page, "Back");
  await tap(page, "Mark all as read");
  await tap(page, "Back");
  await expect(button(page, "Notifications")).toBeVisible();
});

test("a tap from a cold start opens the target on the notice's side of the app", async ({ server, openPhone }) => {
  const [salon, client] = await createSalonAndClient(server);
  await salon.owner.patch("/me", { role: "client" });
  const page = await openPhone(salon.owner);
  await restartAndWaitForSocket(page);
  await expect(tab(page, "Bookings")).toBeVisible();
  await salon.book(client, "10:00");
  await expectNotifier(page, "displayed").toMatchObject([{ title: "New booking", sound: "business" }]);

  const [{ id }] = (await readNotifier(page)).displayed;
  await page.goto(`${server.url}/app?notification=${id}`);

  await expect(heading(page, "Appointment")).toBeVisible();
  await tap(page, "Back");
  await expect(tab(page, "Agenda")).toBeVisible();
});

test("a notice about a deleted post says that it is gone", async ({ server, openPhone }) => {
  const [salon, client] = await createSalonAndClient(server);
  await client.put(`${salon.path}/follow`);
  const page = await openPhone(client, WITH_BANNERS);
  await restartAndWaitForSocket(page);
  const post = await publish(salon);
  await expect(getBanner(page)).toContainText("New from Estudio Alba");

  await salon.owner.delete(`/posts/${post.id}`);
  await getBanner(page).click();
  await expect(text(page, "This post isn’t available")).toBeVisible();
});

test("with permission denied, a banner leads to the system settings until it is granted", async ({
  server,
  openPhone,
}) => {
  const [salon, client] = await createSalonAndClient(server);
  await salon.book(client, "10:00");
  const page = await openPhone(client, { handset: { notificationsNeedPrompt: true, notificationsDenied: true } });
  await tab(page, "Notifications").click();
  await tap(page, /Notifications are off/);
  expect(await page.evaluate(() => window.openedLinks)).toEqual(["app-settings:"]);

  await changeSystemSettings(page, { notificationsDenied: false });
  await expect(text(page, "Notifications are off")).toBeHidden();
  await expectNotifier(page, "scheduled").toHaveLength(2);
});

test("the reminders toggle stops the server's reminders and their local copies", async ({ server, openPhone }) => {
  const [salon, client] = await createSalonAndClient(server);
  await salon.book(client, "10:00");
  const page = await turnOffToggle(openPhone, client, "Appointment reminders");

  await expectNotifier(page, "scheduled").toEqual([]);
  await server.setClock(salon.at("08:00"));
  expect(await listNotices(client)).toEqual([]);
});

test("the follows toggle stops notices of new posts", async ({ server, openPhone }) => {
  const [salon, client] = await createSalonAndClient(server);
  const otherFollower = await signUp(server);
  for (const follower of [client, otherFollower]) await follower.put(`${salon.path}/follow`);
  await turnOffToggle(openPhone, client, "Businesses you follow");

  await publish(salon);
  await expect.poll(() => listNotices(otherFollower)).toHaveLength(1);
  expect(await listNotices(client)).toEqual([]);
});

test("the business toggle stops notices of new bookings", async ({ server, openPhone }) => {
  const [salon, client] = await createSalonAndClient(server);
  await turnOffToggle(openPhone, salon.owner, "Business activity");

  await salon.book(client, "10:00");
  expect(await listNotices(salon.owner)).toEqual([]);
});

test("the messages toggle stops the e-mail copy but not the notice", async ({ server, openPhone }) => {
  const [salon, client] = await createSalonAndClient(server);
  await turnOffToggle(openPhone, client, "Send me a copy");
  const initialMessageCount = server.outbox.sentTo(client.identifier).length;

  await cancelAsOwner(salon, await salon.book(client, "10:00"));
  // setClock returns once every queued delivery has run.
  await server.setClock(server.clock.now());
  expect(await listNotices(client)).toMatchObject([{ kind: "business_cancelled" }]);
  expect(server.outbox.sentTo(client.identifier)).toHaveLength(initialMessageCount);
});
