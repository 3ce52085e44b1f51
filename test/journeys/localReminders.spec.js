import { paths } from "@citrine/core/paths";
import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { expectBooked } from "../support/booking.js";
import { expect, tab, test } from "../support/journey.js";
import { expectNotifier, getBanner, readNotifier, restartWithoutSocket } from "../support/notifications.js";

const MONDAY = "2027-06-14";

/** Books a new client in on Tuesday 15 June at 10:00. */
const createBooking = async (server) => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  return { salon, client, booking: await salon.book(client, "10:00") };
};

test("acceptance 6: 24 hours before, a reminder arrives with the appointment sound and opens the booking", async ({
  server,
  openPhone,
}) => {
  const { salon, client } = await createBooking(server);
  const page = await openPhone(client, { handset: { doNotDisturb: false } });
  await tab(page, "Notifications").click();
  await expectNotifier(page, "scheduled").toHaveLength(2);

  await server.setClock(salon.at("10:00", MONDAY));
  await getBanner(page).filter({ hasText: "Estudio Alba" }).click();

  await expectBooked(page, "Tue 15 Jun, 10:00");
  await expect
    .poll(() => page.evaluate(() => window.playedSounds))
    .toEqual([expect.stringContaining("citrine_appointment")]);
});

test("local reminders have the right instants, sound and target, and follow a move and a cancellation", async ({
  server,
  openPhone,
}) => {
  const { salon, client, booking } = await createBooking(server);
  const page = await openPhone(client);
  const expectScheduledAt = (instants) =>
    expectNotifier(page, "scheduled").toMatchObject(
      instants.map((dueAt) => ({ dueAt, sound: "appointment", data: { targetPath: paths.booking(booking.id) } })),
    );
  await expectScheduledAt([salon.at("10:00", MONDAY), salon.at("08:00")]);

  await salon.owner.post(`/appointments/${booking.id}/reschedule`, { start: salon.at("11:00", "2027-06-17") });
  await expectScheduledAt([salon.at("11:00", "2027-06-16"), salon.at("09:00", "2027-06-17")]);

  await salon.owner.post(`/appointments/${booking.id}/status`, { status: "cancelled" });
  await expectScheduledAt([]);
});

test("each reminder is displayed once across a restart and a reconnect", async ({ server, openPhone }) => {
  const { salon, client } = await createBooking(server);
  const { items: reminders } = await client.get("/me/reminders");
  const page = await openPhone(client);
  await expectNotifier(page, "scheduled").toHaveLength(2);
  const reconnectSocket = await restartWithoutSocket(page);

  // Unlike setClock, this runs no sweep, so the local copy fires before the server sends its notice.
  server.clock.set(salon.at("10:00", MONDAY));
  await expectNotifier(page, "displayed").toHaveLength(1);
  await reconnectSocket();
  await server.setClock(salon.at("10:01", MONDAY));
  await server.setClock(salon.at("08:00"));

  await expect(tab(page, "Notifications, 2 unread")).toBeVisible();
  await expectNotifier(page, "scheduled").toEqual([]);
  expect((await readNotifier(page)).displayed).toMatchObject(reminders.map(({ id }) => ({ id })));
});

test("the background task reports a missed cancellation once, and removes its reminders", async ({
  server,
  openPhone,
}) => {
  const { salon, client, booking } = await createBooking(server);
  const page = await openPhone(client);
  await restartWithoutSocket(page);
  await tab(page, "Notifications").click();
  await expect(page.getByText("You’re all caught up")).toBeVisible();
  await expectNotifier(page, "scheduled").toHaveLength(2);

  await salon.owner.post(`/appointments/${booking.id}/status`, { status: "cancelled" });
  await page.evaluate(() => window.runBackgroundTask());
  await page.evaluate(() => window.runBackgroundTask());

  expect(await readNotifier(page)).toMatchObject({
    scheduled: [],
    displayed: [{ title: "Booking cancelled", sound: "appointment" }],
    badgeCount: 1,
  });
});
