import { codeOtherThan, lastCodeSentTo, signIn, signUp } from "@citrine/dev/kit/people.js";
import { jpegBytes } from "@citrine/dev/kit/pictures.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { START_OF_TESTS } from "@citrine/dev/kit/throwawayServer.js";

import { button, expect, field, heading, radio, tab, tap, test, text } from "../support/journey.js";

const profileOf = async (server, identifier) => (await signIn(server, identifier)).get("/me");

const askForCode = async (page, address) => {
  await field(page, "E-mail address").fill(address);
  await tap(page, "Send me a code");
  await expect(field(page, "Code")).toBeFocused();
};

test("a client signs up by e-mail, with a photo and their location", async ({ server, openPhone }) => {
  const page = await openPhone();
  await askForCode(page, " Ana@Example.com");
  await field(page, "Code").pressSequentially(lastCodeSentTo(server, "ana@example.com"));
  await expect(radio(page, /I want to book/)).toBeChecked();
  await tap(page, "Continue");

  await tap(page, "Add a photo");
  const [picker] = await Promise.all([page.waitForEvent("filechooser"), tap(page, "Choose a photo")]);
  await picker.setFiles({ name: "ana.jpg", mimeType: "image/jpeg", buffer: await jpegBytes() });
  await expect(button(page, "Change photo")).toBeVisible();
  await field(page, "Your name").fill("Ana Gil");
  await tap(page, "Continue");
  await expect(text(page, "Accept the terms to continue.")).toBeVisible();
  await page.getByRole("checkbox").click();
  await tap(page, "Continue");
  await tap(page, "Use my location");

  await expect(tab(page, "Bookings")).toBeVisible();
  expect(await profileOf(server, "ana@example.com")).toMatchObject({
    role: "client",
    displayName: "Ana Gil",
    avatarUrl: expect.stringContaining("/media/"),
    homePoint: { lat: 40.417, lng: -3.704 },
    homeLabel: "Madrid",
    termsAcceptedAt: START_OF_TESTS,
  });
  await page.reload();
  await expect(tab(page, "Bookings")).toBeVisible();
});

test("a business signs up by phone, in another language and country than its device's", async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(undefined, { locale: "es-ES" });
  await tap(page, "Idioma: Español");
  await radio(page, "English").click();
  await radio(page, "Phone").click();
  await tap(page, "Country: Spain (+34)");
  await page.getByRole("searchbox").fill("reun");
  await radio(page, /^Réunion/).click();
  await field(page, "Mobile number").fill("06.92.12.34.56");
  await tap(page, "Send me a code");

  await field(page, "Code").pressSequentially("12");
  await page.keyboard.insertText(server.outbox.sentTo("+262692123456")[0].text);
  await radio(page, /I run a business/).click();
  await tap(page, "Continue");
  await field(page, "Your name").fill("Inès Lefèvre");
  await page.getByRole("checkbox").click();
  await tap(page, "Continue");
  await tap(page, "Use my location");

  await expect(heading(page, "Open a business")).toBeVisible();
  expect(await profileOf(server, "+262692123456")).toMatchObject({ role: "business", locale: "en" });
});

test("acceptance 2: with location denied, Discover lists the businesses around a postcode", async ({
  server,
  openPhone,
}) => {
  await openSalon(server, { business: { name: "Estudio Alba" } });
  await openSalon(server, { business: { name: "Barbería Triana", point: { lat: 37.3853, lng: -6.0036 } } });
  const page = await openPhone(await signIn(server, "hugo@example.com"), { handset: { position: "denied" } });

  await tap(page, "Continue");
  await field(page, "Your name").fill("Hugo Torres");
  await page.getByRole("checkbox").click();
  await tap(page, "Continue");
  await tap(page, "Use my location");
  await page.getByRole("searchbox", { name: "City or postcode" }).fill("41001");
  await tap(page, /^41001 Sevill.*Spain/);

  await expect(text(page, "Barbería Triana")).toBeVisible();
  await expect(text(page, "Estudio Alba")).toHaveCount(0);
});

test("a wrong code is asked for again, a new one can be sent, and a lost connection retried", async ({
  server,
  openPhone,
}) => {
  const { identifier } = await signUp(server);
  const page = await openPhone();
  await askForCode(page, identifier);
  await tap(page, "Back");
  await tap(page, "Send me a code");

  await field(page, "Code").fill(codeOtherThan(lastCodeSentTo(server, identifier)));
  await expect(text(page, "That code is wrong or has expired")).toBeVisible();
  await expect(field(page, "Code")).toBeEmpty();

  server.clock.set(Date.parse(START_OF_TESTS) + 30_000);
  await page.clock.setSystemTime(Date.now() + 30_000);
  await tap(page, "Send a new code");
  await expect(text(page, /You can ask for a new code in \d+ s/)).toBeVisible();

  await page.route("**/auth/verify", (request) => request.abort(), { times: 1 });
  await field(page, "Code").fill(lastCodeSentTo(server, identifier));
  await expect(text(page, "We couldn’t reach Citrine")).toBeVisible();
  await tap(page, "Try again");
  await expect(tab(page, "Bookings")).toBeVisible();
});

test("signing out ends the session and leaves nothing of the account on the phone", async ({ server, openPhone }) => {
  const client = await signUp(server);
  await (await openSalon(server)).book(client, "10:00");
  const page = await openPhone(client);
  await tab(page, "Bookings").click();
  await expect(text(page, "Cut and finish")).toBeVisible();

  await tab(page, "Profile").click();
  await tap(page, "Sign out");
  await tap(page.getByRole("alertdialog"), "Sign out");

  await expect(radio(page, "Phone")).toBeVisible();
  expect((await client.attempt.get("/me")).status).toBe(401);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp([client.token, client.id, "Elena", "Estudio Alba"].join("|")));
});

test("a guest can retry loading the sign-in methods after a server error", async ({ openPhone }) => {
  const page = await openPhone();
  await page.route("**/auth/methods", (route) => route.fulfill({ status: 500, json: { error: { code: "internal" } } }));
  await page.reload();
  const retryBanner = button(page, /Other ways to sign in didn’t load/);
  await expect(retryBanner).toBeVisible();

  await page.unroute("**/auth/methods");
  await retryBanner.click();

  await expect(radio(page, "Phone")).toBeVisible();
  await expect(retryBanner).toBeHidden();
});
