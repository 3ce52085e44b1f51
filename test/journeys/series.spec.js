import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { bookSeries } from "@citrine/dev/kit/series.js";
import { takeDayOff } from "@citrine/dev/kit/team.js";

import { expect, radio, tap, test, text } from "../support/journey.js";

const TODAY = "2027-06-10";

test("a new weekly booking lists its clashes, and the other dates are saved", async ({ server, openPhone }) => {
  const salon = await openSalon(server);
  await salon.bookManually("10:30", { date: "2027-06-17" });
  await takeDayOff(salon, null, "2027-07-01");
  const page = await openPhone(salon.owner);

  await tap(page, "Book 11:00, Lucía");
  await page.getByRole("checkbox", { name: "Cut and finish" }).click();
  await tap(page, "Repeat: Doesn’t repeat");
  await radio(page, "Every week").click();
  await expect(text(page, "Already booked")).toBeVisible();
  await expect(text(page, "2 dates are left out: 17 Jun, 1 Jul")).toBeInViewport();
  await page.getByRole("checkbox", { name: /Thu 1 Jul.*Time off/ }).click();
  await tap(page, "Book 5 visits");
  await tap(page, /^Walk-in, Cut and finish/);

  await expect(text(page, "Every week · 4 more after this")).toBeVisible();
});

test("an owner repeats a client's booking, and the client gets the visits", async ({ server, openPhone }) => {
  const [salon, client] = [await openSalon(server), await signUp(server)];
  await salon.book(client, "11:00", { date: TODAY });
  const page = await openPhone(salon.owner);

  await tap(page, /^Elena Ruiz/);
  await tap(page, "Repeat this appointment");
  await tap(page, "How many visits: 6 visits");
  await radio(page, /^3 visits/).click();
  await tap(page, "Book 2 more visits");

  await expect(text(page, "Every 4 weeks · 2 more after this")).toBeVisible();
  const expectedStarts = [TODAY, "2027-07-08", "2027-08-05"].map((date) => salon.at("11:00", date));
  expect((await client.get("/appointments")).items.map(({ start }) => start)).toEqual(expectedStarts);
});

for (const [choice, expectedStatuses] of [
  ["Cancel only this one", ["confirmed", "cancelled", "confirmed"]],
  ["Cancel this and the following", ["confirmed", "cancelled", "cancelled"]],
]) {
  test(`“${choice}” on the second visit leaves ${expectedStatuses.join(", ")}`, async ({ server, openPhone }) => {
    const salon = await openSalon(server);
    const visits = await bookSeries(salon, "10:00");
    const page = await openPhone(salon.owner, { link: `citrine://appointments/${visits[1].id}` });

    await tap(page, "Cancel appointment");
    await tap(page, new RegExp(choice));
    await tap(page, "Yes, cancel");

    await expect(text(page, "Cancelled by the business")).toBeVisible();
    const savedVisits = await Promise.all(visits.map(({ id }) => salon.owner.get(`/appointments/${id}`)));
    expect(savedVisits.map(({ status }) => status)).toEqual(expectedStatuses);
  });
}
