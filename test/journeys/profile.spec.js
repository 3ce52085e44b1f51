import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { expect, field, radio, tab, tap, test, text } from "../support/journey.js";

test("acceptance 12: switching to French changes the words, the dates and the money", async ({ server, openPhone }) => {
  const client = await signUp(server);
  await (await openSalon(server)).book(client, "10:00");
  const page = await openPhone(client);

  await tab(page, "Profile").click();
  await tap(page, /Language/);
  await radio(page, "Français").click();
  await tab(page, "Mes RDV").click();

  await expect(text(page, "Mar. 15 juin, 10:00")).toBeVisible();
  await expect(text(page, "25,00 €")).toBeVisible();
  expect(await client.get("/me")).toMatchObject({ locale: "fr" });
});

test("a client changes their name, and is asked before a change is lost", async ({ server, openPhone }) => {
  const page = await openPhone(await signUp(server));
  await tab(page, "Profile").click();
  await tap(page, "Edit profile");
  await field(page, /name/i).fill("Elena Prieto");

  await tap(page, "Back");
  await tap(page, "Keep editing");
  await tap(page, "Save");

  await expect(text(page, "Elena Prieto")).toBeVisible();
});
