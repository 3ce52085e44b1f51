import { readFile } from "node:fs/promises";

import { signUp } from "@citrine/dev/kit/people.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { expect, heading, tab, tap, test } from "../support/journey.js";

const openShareScreen = async (openPhone, owner) => {
  const phone = await openPhone(owner);
  await tab(phone, "Manage").click();
  await tap(phone, /Link and QR code/);
  return phone;
};

const shareLink = async (phone) => {
  await tap(phone, "Share the link");
  return phone.evaluate(() => window.sharedLinks[0].url);
};

test("a shared link shows a web page that leads to the profile in the app", async ({ server, openPhone, page }) => {
  const salon = await openSalon(server);
  await publish(salon, { caption: "Soft layers" });
  const url = await shareLink(await openShareScreen(openPhone, salon.owner));

  await page.goto(url);
  await expect(heading(page, "Estudio Alba")).toBeVisible();
  await expect(page.getByText("Cut and finish")).toBeVisible();
  await expect(page.getByRole("img", { name: "Soft layers" })).not.toHaveJSProperty("naturalWidth", 0);

  const link = await page.getByRole("link", { name: "Book in the app" }).getAttribute("href");
  const clientPhone = await openPhone(await signUp(server), { link });
  await expect(heading(clientPhone, "Estudio Alba")).toBeVisible();
  expect(await shareLink(clientPhone)).toBe(url);
});

test("the owner saves the QR code as a PNG large enough to print", async ({ server, openPhone }) => {
  const phone = await openShareScreen(openPhone, (await openSalon(server)).owner);
  const [download] = await Promise.all([phone.waitForEvent("download"), tap(phone, /Save the code as an image/)]);

  const bytes = await readFile(await download.path());
  const widthOffset = 16;
  expect(bytes.toString("ascii", 1, 4)).toBe("PNG");
  expect(bytes.readUInt32BE(widthOffset)).toBeGreaterThan(1000);
});
