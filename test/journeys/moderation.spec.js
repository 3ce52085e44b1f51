import { reportBusiness, signInModerator } from "@citrine/dev/kit/moderation.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { getTranslator } from "@citrine/dev/kit/webStrings.js";

import { signInToConsole } from "../support/console.js";
import { button, expect, radio, tab, tap, test, text } from "../support/journey.js";

test("a report from the app is actioned in the console", async ({ server, openPhone, page: consolePage }) => {
  const [salon, reporter, otherClient] = await Promise.all([openSalon(server), signUp(server), signUp(server)]);
  const post = await publish(salon, { caption: "Cheap followers" });
  await reporter.put(`${salon.path}/follow`);

  const phone = await openPhone(reporter);
  await tab(phone, "Feed").click();
  await tap(phone, "More options");
  await tap(phone, /^Report/);
  await radio(phone, "Spam").click();
  await tap(phone, "Send report");
  await expect(text(phone, "A moderator will review your report")).toBeVisible();
  await expect(phone.getByText("Cheap followers")).toHaveCount(0);

  await signInToConsole(server, consolePage, getTranslator("en"));
  await consolePage.getByRole("link", { name: "Cheap followers" }).click();
  await tap(consolePage, "Hide the post");
  await expect(button(consolePage, "Undo and restore")).toBeVisible();

  expect((await otherClient.attempt.get(`/posts/${post.id}`)).status).toBe(404);
  await tab(phone, "Notifications").click();
  await expect(text(phone, "We acted on your report").first()).toBeVisible();
});

test("an owner sees a suspension begin and end without reloading", async ({ server, openPhone }) => {
  const [{ owner, business }, moderator] = await Promise.all([openSalon(server), signInModerator(server)]);
  await reportBusiness(await signUp(server), business);
  const phone = await openPhone(owner);
  await tab(phone, "Manage").click();
  await expect(button(phone, /Link and QR code/)).toBeVisible();

  await moderator.decide(business, "actioned");
  await expect(text(phone, "This business is suspended")).toBeVisible();
  await moderator.decide(business, "reviewed");
  await expect(text(phone, "This business is suspended")).toHaveCount(0);
});
