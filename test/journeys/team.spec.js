import { inviteLink } from "@citrine/core/invites";
import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { joinTeam } from "@citrine/dev/kit/team.js";

import { button, expect, field, heading, radio, tab, tap, test, text } from "../support/journey.js";

const TODAY = "2027-06-10";

const tapInTeam = async (page, name) => {
  await tab(page, "Manage").click();
  await tap(page, /^Team/);
  await tap(page, new RegExp(`^${name}`));
};

const pickTime = async (page, control, time) => {
  await tap(page, control);
  await radio(page, time.slice(0, 2)).click();
  await radio(page, time.slice(2)).click();
};

test("an owner adds and invites a stylist, who joins with the code and completes a visit", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server);
  const [owner, stylist] = await Promise.all([openPhone(salon.owner), openPhone(await signUp(server))]);

  await tapInTeam(owner, "Add a colleague");
  await field(owner, "Name").fill("Marco");
  await tap(owner, "Add to the team");
  await tap(owner, /Invite to the app/);
  const code = await text(owner, /^\w{4}-\w{4}$/).textContent();

  const [, marco] = (await salon.owner.get(`${salon.path}/staff`)).items;
  const client = await signUp(server, { displayName: "Hugo Torres" });
  const booking = await salon.book(client, "10:00", { staffId: marco.id, date: TODAY });

  await tab(stylist, "Profile").click();
  await tap(stylist, /Join a team/);
  await field(stylist, "Invite code").fill("AAAA-AAAA");
  await tap(stylist, "Join");
  await expect(text(stylist, "That code is wrong")).toBeVisible();
  await field(stylist, "Invite code").fill(code.toLowerCase().replace("-", " "));
  await tap(stylist, "Join");
  await expect(text(owner, "Marco has joined")).toBeVisible();

  await tap(stylist, /Hugo Torres/);
  await tap(stylist, "Complete");
  await tap(stylist, "Yes, complete");
  await expect.poll(() => client.get(`/appointments/${booking.id}`)).toMatchObject({ status: "completed" });
});

test("an invite's link fills the code in, and its QR joins at once", async ({ server, openPhone }) => {
  const { owner, team } = await openSalon(server, { team: ["Lucía", "Marco"] });
  const { code } = await owner.post(`/staff/${team[1].id}/invite`);
  const page = await openPhone(await signUp(server), { link: inviteLink(code) });
  const show = (detail) => page.evaluate((init) => window.dispatchEvent(new CustomEvent("scan", init)), { detail });

  await expect(field(page, "Invite code")).toHaveValue(code);
  await field(page, "Invite code").clear();
  await tap(page, "Scan the QR code");
  await expect(text(page, "Point the camera")).toBeVisible();
  await show("WIFI:S:Estudio Alba;;");
  await expect(text(page, "isn’t a Citrine invite")).toBeVisible();
  await show(inviteLink(code));

  await expect(heading(page, "Agenda")).toBeVisible();
});

test("an owner sets a split shift, copies it, and sees the booking that no longer fits", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server);
  const early = await salon.book(await signUp(server), "09:00");
  const page = await openPhone(salon.owner);
  await tapInTeam(page, "Lucía");
  await tap(page, /Working hours/);

  await page.getByRole("switch", { name: "Sunday" }).click();
  await tap(page, "Add a shift");
  await pickTime(page, "From: 09:00", "10:00");
  await pickTime(page, "Until: 12:00", "14:00");
  await expect(text(page, "This shift overlaps another")).toBeVisible();
  await tap(page, "Save");
  await expect(text(page, "Check the hours on Monday")).toBeVisible();
  await pickTime(page, "From: 13:00", "16:30");
  await pickTime(page, "Until: 16:00", "20:00");
  await tap(page, "Copy to other days");
  await tap(page, "Copy hours");
  await tap(page, "Save");

  await expect(text(page, "Outside the new hours")).toBeVisible();
  expect(await salon.freeTimes()).toHaveLength(24);
  expect(await salon.freeTimes({ date: "2027-06-13" })).toEqual([]);

  await tap(page, "Other options");
  await tap(page, "Keep it as it is");
  await expect(text(page, "Nothing left to rearrange")).toBeVisible();
  expect(await salon.owner.get(`/appointments/${early.id}`)).toMatchObject({ status: "confirmed", start: early.start });
});

test("a stylist is off sick: their bookings are handed over, shared out or cancelled", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco", "Inés"], service: { durationMin: 30 } });
  const [lucia, marco, ines] = salon.team.map(({ id }) => ({ staffId: id, date: TODAY }));
  const client = await signUp(server);
  const bookings = await Promise.all(
    ["10:00", "10:30", "11:00", "11:30"].map((time) => salon.book(client, time, marco)),
  );
  await Promise.all([lucia, ines].map((colleague) => salon.bookManually("11:30", colleague)));
  const page = await openPhone(salon.owner);
  const card = (time) => page.getByRole("group", { name: time });

  await tapInTeam(page, "Marco");
  await tap(page, /^Time off/);
  await tap(page, "Add time off");
  await tap(page, "Save");
  await tap(card("10:00"), "Hand to Inés");
  await expect(card("10:00")).toHaveCount(0);

  // What is left waits on the agenda, also after a restart.
  await page.reload();
  await tap(page, "3 bookings to rearrange");
  await tap(page, "Share out among the team");
  await tap(page, "Share out");
  await expect(text(page, "2 bookings handed over")).toBeVisible();
  await expect(button(card("11:30"), "Move to another time")).toBeVisible();
  await tap(card("11:30"), "Other options");
  await tap(page, "Cancel the booking");
  await tap(page, "Yes, cancel");

  await expect(text(page, "Nothing left to rearrange")).toBeVisible();
  expect(await Promise.all(bookings.map(({ id }) => client.get(`/appointments/${id}`)))).toMatchObject([
    { staffName: "Inés", status: "confirmed" },
    { staffName: "Lucía", status: "confirmed" },
    { staffName: "Lucía", status: "confirmed" },
    { staffName: "Marco", status: "cancelled" },
  ]);
});

test("a removed member's open app leaves the work side, and the owner gets their bookings", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const marco = await joinTeam(server, salon, salon.team[1]);
  await salon.bookManually("11:00", { staffId: salon.team[1].id, date: TODAY });
  const [owner, stylist] = await Promise.all([openPhone(salon.owner), openPhone(marco)]);
  await expect(heading(stylist, "Agenda")).toBeVisible();

  await tapInTeam(owner, "Marco");
  await field(owner, "Name").fill("An edit that is never saved");
  await tap(owner, "Remove from the team");
  await tap(owner, "Yes, remove");

  await expect(button(owner, "Hand to Lucía")).toBeVisible();
  await expect(text(stylist, "You’re no longer on the team at Estudio Alba")).toBeVisible();
  await tap(stylist, "Continue");
  await expect(tab(stylist, "Bookings")).toBeVisible();
  await expect(tab(stylist, "Agenda")).toHaveCount(0);
});
