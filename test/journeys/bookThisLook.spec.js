import { uploadPicture } from "@citrine/dev/kit/pictures.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { expectBooked, TUESDAYS_ONLY } from "../support/booking.js";
import { createFollower, openFeed } from "../support/feed.js";
import { button, expect, radio, tap, test, text } from "../support/journey.js";
import { startTapCounter } from "../support/taps.js";

test("Book this look books the displayed photo in three taps", async ({ server, openPhone }) => {
  const salon = await openSalon(server, { ...TUESDAYS_ONLY, team: ["Lucía", "Marco"] });
  const mediaUrls = [await uploadPicture(salon.owner), await uploadPicture(salon.owner)];
  const post = await publish(salon, { mediaUrls, serviceId: salon.service.id, staffId: salon.team[1].id });
  const client = await createFollower(server, salon);
  const page = await openFeed(openPhone, client);
  await tap(page, "Next photo");
  await expect(button(page, "Previous photo")).toBeVisible();
  const getTapCount = await startTapCounter(page);

  await tap(page, "Book this look");
  await radio(page, "09:30").click();
  await tap(page, "Confirm booking");

  await expectBooked(page, "Tue 15 Jun, 09:30");
  await expect(button(page, /The look you chose/)).toBeVisible();
  expect(await getTapCount()).toBe(3);
  expect((await client.get("/appointments")).items).toMatchObject([
    { postId: post.id, lookPhotoUrl: mediaUrls[1], staffName: "Marco" },
  ]);
});

test("when a story expires before confirmation, the client can book without its photo", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server, { ...TUESDAYS_ONLY, team: ["Lucía", "Marco"] });
  const story = await publish(salon, { kind: "story", serviceId: salon.service.id });
  const page = await openFeed(openPhone, await createFollower(server, salon));
  await tap(page, "New stories from Estudio Alba");
  await tap(page, "Book this look");
  await radio(page, "09:30").click();

  await server.setClock(story.expiresAt);
  await tap(page, "Confirm booking");
  await expect(text(page, "That photo is no longer available")).toBeVisible();
  await tap(page, "Confirm booking");

  await expectBooked(page, "Tue 15 Jun, 09:30");
  await expect(button(page, /The look you chose/)).toHaveCount(0);
});
