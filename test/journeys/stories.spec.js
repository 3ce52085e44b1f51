import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { createFollower, openFeed } from "../support/feed.js";
import { button, expect, tab, tap, test, text } from "../support/journey.js";

test("tapping plays an account's stories in order, then the next account's", async ({ server, openPhone }) => {
  const [alba, norte] = await Promise.all([openSalon(server), openSalon(server, { business: { name: "Norte" } })]);
  await publish(norte, { kind: "story", caption: "Skin fade" });
  await publish(alba, { kind: "story", caption: "Before the cut" });
  await publish(alba, { kind: "story", caption: "After the cut" });
  const page = await openFeed(openPhone, await createFollower(server, alba, norte));

  await tap(page, "New stories from Estudio Alba");
  for (const caption of ["Before the cut", "After the cut", "Skin fade"]) {
    await expect(text(page, caption)).toBeVisible();
    await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
    await tap(page, "Next story");
  }

  await expect(button(page, /^Stories from/)).toHaveCount(2);
});

test("a story leaves the ring when it expires", async ({ server, openPhone }) => {
  const salon = await openSalon(server);
  const story = await publish(salon, { kind: "story" });
  const page = await openFeed(openPhone, await createFollower(server, salon));
  await expect(button(page, /stories from/i)).toBeVisible();

  await tab(page, "Bookings").click();
  await server.setClock(story.expiresAt);
  await tab(page, "Feed").click();

  await expect(text(page, "Follow businesses to see their work")).toBeVisible();
  await expect(button(page, /stories from/i)).toHaveCount(0);
});
