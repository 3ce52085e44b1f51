import { signUp } from "@citrine/dev/kit/people.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { createFollower } from "../support/feed.js";
import { button, expect, tab, tap, test, text } from "../support/journey.js";
import { blockApi, readOfflineCache, restartOffline } from "../support/offline.js";

const TODAY = "2027-06-10";
const TOMORROW = "2027-06-11";

test("a client reads the feed and a booking after a cold start with the server unreachable", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server);
  const post = await publish(salon, { caption: "Soft layers" });
  const client = await createFollower(server, salon);
  const booking = await salon.book(client, "10:00");
  const page = await openPhone(client);

  await restartOffline(page, [booking.id, post.id]);
  await tab(page, "Feed").click();
  await expect(text(page, "Soft layers")).toBeVisible();
  await tab(page, "Bookings").click();
  await tap(page, /Estudio Alba/);

  await expect(text(page, "You’re offline")).toBeVisible();
  await expect(text(page, "Updated 10:00")).toBeVisible();
  await expect(text(page, "Calle del Pez 12")).toBeVisible();
  await expect(button(page, "Cancel")).toBeDisabled();
});

test("an owner reads the agenda offline and receives missed bookings on reconnection", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server);
  const client = await signUp(server);
  const bookings = [
    await salon.book(client, "11:00", { date: TODAY }),
    await salon.book(client, "09:00", { date: TOMORROW }),
  ];
  const page = await openPhone(salon.owner);

  const unblockApi = await restartOffline(
    page,
    bookings.map(({ id }) => id),
  );
  await expect(text(page, "You’re offline")).toBeVisible();
  await expect(button(page, /^Elena Ruiz.*11:00 to 12:00/)).toBeVisible();
  await tap(page, "Next day");
  await expect(button(page, /^Elena Ruiz.*09:00 to 10:00/)).toBeVisible();

  await salon.bookManually("10:00", { date: TOMORROW });
  unblockApi();
  await expect(button(page, /^Walk-in.*10:00 to 11:00/)).toBeVisible();
  await expect(text(page, "You’re offline")).toBeHidden();
});

test("a cash entry cannot be saved offline, and the form gives the reason", async ({ server, openPhone }) => {
  const salon = await openSalon(server);
  const page = await openPhone(salon.owner);
  await tab(page, "Cash").click();
  await button(page, "Add an entry").first().click();

  await page.context().setOffline(true);

  await expect(text(page, "You need a connection to do this.")).toBeVisible();
  await expect(button(page, /^Save/)).toBeDisabled();
});

test("a booking made while the socket is down appears after it reconnects", async ({ server, openPhone }) => {
  const salon = await openSalon(server);
  const page = await openPhone(salon.owner);
  const unblockSocket = await blockApi(page, { socketOnly: true });
  await page.reload();
  await expect(button(page, "Book 11:00, Lucía")).toBeVisible();

  await salon.bookManually("11:00", { date: TODAY });
  unblockSocket();

  await expect(button(page, /^Walk-in.*11:00 to 12:00/)).toBeVisible();
});

test("signing out deletes the offline cache", async ({ server, openPhone }) => {
  const salon = await openSalon(server);
  const client = await signUp(server);
  const booking = await salon.book(client, "10:00");
  const page = await openPhone(client);
  await expect.poll(() => readOfflineCache(page)).toContain(booking.id);

  await tab(page, "Profile").click();
  await tap(page, "Sign out");
  await tap(page.getByRole("alertdialog"), "Sign out");

  await expect.poll(() => readOfflineCache(page)).toBe("");
});
