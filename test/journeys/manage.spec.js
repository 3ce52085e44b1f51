import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { button, expect, field, radio, tab, tap, test, text } from "../support/journey.js";

test("an owner reprices, archives and restores a service, and its booking stays as it was", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server);
  const client = await signUp(server);
  const booking = await salon.book(client, "10:00");
  const page = await openPhone(salon.owner);
  await tab(page, "Manage").click();
  await tap(page, /^Services/);

  await tap(page, /^Cut and finish/);
  await expect(text(page, "Those already made keep their name, length and price")).toBeVisible();
  await field(page, "Price (EUR)").fill("27,50");
  await tap(page, "Save");
  await tap(page, /^Cut and finish.*€27\.50/);

  await tap(page, "Archive this service");
  await tap(page, "Archive");
  await expect(text(page, "This service is archived")).toBeVisible();
  expect((await client.get(`${salon.path}/services`)).items).toEqual([]);
  expect(await client.get(`/appointments/${booking.id}`)).toMatchObject({ status: "confirmed", price: "25.00" });

  await tap(page, "Back");
  await tab(page, "Archived").click();
  await tap(page, /^Cut and finish/);
  await tap(page, "Restore this service");
  await expect(button(page, "Archive this service")).toBeVisible();
  expect(await salon.book(client, "11:00")).toMatchObject({ price: "27.50" });
});

test("a service whose reply is lost keeps what was typed, and is added once", async ({ server, openPhone }) => {
  const { owner, path, team } = await openSalon(server, { team: ["Lucía", "Marco"] });
  const page = await openPhone(owner);
  await tab(page, "Manage").click();
  await tap(page, /^Services/);
  await tap(page, "New service");
  await field(page, "Service name").fill("Balayage");
  await field(page, "Price (EUR)").fill("80.5");
  await field(page, "Duration (minutes)").fill("112");
  await radio(page, "10 min").click();
  await page.getByRole("switch", { name: "Lucía" }).click();
  await tap(page, "Save");
  await expect(text(page, "Use steps of 5.")).toBeVisible();
  await field(page, "Duration (minutes)").fill("110");

  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route(`**${path}/services`, loseReply, { times: 1 });
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toContainText(/connection/i);
  await expect(field(page, "Service name")).toHaveValue("Balayage");
  await tap(page, "Save");

  await expect(button(page, /^Balayage/)).toBeVisible();
  expect((await owner.get(`${path}/services`)).items).toMatchObject([
    { name: "Cut and finish" },
    { name: "Balayage", price: "80.50", durationMin: 110, bufferMin: 10, staffIds: [team[1].id] },
  ]);
});

test("an owner turns on approval, then moves to another time zone and keeps the currency", async ({
  server,
  openPhone,
}) => {
  const { owner, path, book } = await openSalon(server);
  await book(await signUp(server), "09:00");
  const page = await openPhone(owner);
  await tab(page, "Manage").click();
  const approval = page.getByRole("switch", { name: /^Approve bookings/ });
  await approval.click();
  await expect(approval).toBeChecked();

  await tap(page, /Edit details/);
  await tap(page, /^City or postcode/);
  await page.getByRole("searchbox").fill("38001");
  await tap(page, /^38001 Santa Cruz/);
  await expect(button(page, "Time zone: Canary Islands (UTC+01:00)")).toBeVisible();
  await expect(button(page, "Currency: EUR")).toBeDisabled();
  await tap(page, "Save");
  await tap(page, "Change it");

  await expect(text(page, "Elena Ruiz")).toBeVisible();
  expect(await owner.get(path)).toMatchObject({
    postcode: "38001",
    timezone: "Atlantic/Canary",
    approveBookings: true,
  });
});
