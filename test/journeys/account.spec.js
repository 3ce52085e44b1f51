import { readFile } from "node:fs/promises";
import { basename } from "node:path";

import { codeOtherThan, lastCodeSentTo, signIn, signUp } from "@citrine/dev/kit/people.js";
import { uploadPicture } from "@citrine/dev/kit/pictures.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { button, expect, field, heading, tab, tap, test, text } from "../support/journey.js";

const TODAY = "2027-06-10";

const openAccountScreen = async (page) => {
  await tab(page, "Profile").click();
  await tap(page, /Sign-in and data/);
};

const downloadFile = async (page, rowName) => {
  const [file] = await Promise.all([page.waitForEvent("download"), tap(page, rowName)]);
  return readFile(await file.path(), "utf8");
};

const downloadData = async (page) => JSON.parse(await downloadFile(page, /Download my data/));

const confirmDeletion = async (page) => {
  await tap(page, "Delete my account");
  await tap(page, "Yes, delete");
  await expect(heading(page, "Your account has been deleted")).toBeVisible();
};

test("acceptance 11: a deleted client is signed out and shows as “Deleted user”", async ({ server, openPhone }) => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  await salon.book(client, "11:00", { date: TODAY });
  const [page, ownerPage] = await Promise.all([openPhone(client), openPhone(salon.owner)]);
  await expect(button(ownerPage, /Elena Ruiz/)).toBeVisible();

  await tab(page, "Profile").click();
  await tap(page, "Delete account");
  await confirmDeletion(page);
  await tap(page, "Close");

  await expect(heading(page, "Sign in or sign up")).toBeVisible();
  await expect(button(ownerPage, /Deleted user/).filter({ hasNotText: "deleted their account" })).toBeVisible();
  await expect(text(ownerPage, "Elena")).toHaveCount(0);
  expect((await client.attempt.get("/me")).status).toBe(401);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Elena");
});

test("an owner downloads the business's data, deletes it, and its client is told", async ({ server, openPhone }) => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  const booking = await salon.book(client, "10:00");
  const [page, clientPage] = await Promise.all([
    openPhone(salon.owner),
    openPhone(client, { link: `citrine://bookings/${booking.id}` }),
  ]);
  await expect(text(clientPage, "Calle del Pez 12")).toBeVisible();

  await tab(page, "Manage").click();
  await tap(page, /Settings/);
  await tap(page, "Delete account");
  await expect(text(page, "1 upcoming appointment will be cancelled")).toBeVisible();
  expect((await downloadData(page)).clients).toMatchObject([{ name: "Elena Ruiz" }]);
  await confirmDeletion(page);

  await expect(text(clientPage, /^Cancelled$/)).toBeVisible();
  await expect(text(clientPage, "Calle del Pez 12")).toHaveCount(0);
});

test("a client downloads their data and photos", async ({ server, openPhone }) => {
  const client = await signUp(server);
  const pictureUrl = await uploadPicture(client);
  await (await openSalon(server)).book(client, "10:00");
  const page = await openPhone(client);
  await openAccountScreen(page);

  expect(await downloadData(page)).toMatchObject({
    profile: { displayName: "Elena Ruiz" },
    bookings: [{ businessName: "Estudio Alba", price: "25.00" }],
  });
  expect(await downloadFile(page, /Download my photos/)).toContain(basename(pictureUrl));
});

test("signing out other devices returns them to the sign-in screen", async ({ server, openPhone }) => {
  const client = await signUp(server);
  const tablet = await signIn(server, client.identifier);
  const [page, tabletPage] = await Promise.all([openPhone(client), openPhone(tablet)]);
  await expect(tab(tabletPage, "Profile")).toBeVisible();

  await openAccountScreen(page);
  await tap(page, /Sign out other devices/);
  await tap(page, "Sign them out");

  await expect(text(page, "1 device was signed out")).toBeVisible();
  await expect(heading(tabletPage, "Sign in or sign up")).toBeVisible();
});

test("a client changes their e-mail with the code sent to the new address", async ({ server, openPhone }) => {
  const page = await openPhone(await signUp(server));
  await openAccountScreen(page);
  await tap(page, /Change e-mail/);
  await field(page, "E-mail address").fill("Elena.Ruiz@Example.com ");
  await tap(page, "Send me a code");
  await expect(field(page, "Code")).toBeVisible();

  const code = lastCodeSentTo(server, "elena.ruiz@example.com");
  await field(page, "Code").fill(codeOtherThan(code));
  await expect(text(page, "That code is wrong")).toBeVisible();
  await field(page, "Code").fill(code);

  await expect(button(page, /Change e-mail/)).toContainText("elena.ruiz@example.com");
});
