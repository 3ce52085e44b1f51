// Only `npm run screens` runs this file. Its dialogs reuse components that the other tours scan under `npm test`.
import { paths } from "@citrine/core/paths";

import { createFollower, publishDrawings } from "../support/feed.js";
import { salonTour } from "../support/salonTour.js";
import { expect, radio, tab, tap, tapPartialName, text } from "../support/tour.js";

salonTour("dialogs of a post, for a client", async ({ server, salon, openPhone, look, t }) => {
  const post = await publishDrawings(salon, ["front"]);
  const page = await openPhone(await createFollower(server, salon), { link: `citrine:/${paths.post(post.id)}` });

  await tap(page, t("posts.options"));
  await tap(page, t("posts.menu.report"));
  await look(page, "Post-report");
  await tap(page, t("common.close"));

  await page.context().setOffline(true);
  await tap(page, t("posts.options"));
  await expect(text(page.getByRole("dialog"), t("common.needsNetwork"))).toHaveCount(2);
  await look(page, "Post-menuOffline");
});

salonTour("dialogs of a muted business", async ({ server, salon, openPhone, look, t }) => {
  const client = await createFollower(server, salon);
  await client.put(`${salon.path}/mute`);
  const page = await openPhone(client, { link: `citrine:/${paths.business(salon.business.id)}` });

  await tap(page, t("posts.options"));
  await look(page, "BusinessProfile-menuMuted");

  await tap(page, t("posts.menu.report"));
  await radio(page, t("reporting.reasons.fake")).click();
  await look(page, "BusinessProfile-report");
});

salonTour("dialog of a story's deletion", async ({ salon, openPhone, look, t, format }) => {
  await publishDrawings(salon, ["front"], { kind: "story" });
  // With a screen reader, the story cannot end before its menu opens.
  const page = await openPhone(salon.owner, { handset: { screenReaderEnabled: true } });
  await tab(page, t("tabs.Showcase")).click();
  await tapPartialName(page, t("showcase.openStory", { duration: format.duration(24 * 60) }));

  await tap(page, t("posts.options"));
  await tap(page, t("posts.menu.delete"));
  await look(page, "StoryViewer-delete");
});
