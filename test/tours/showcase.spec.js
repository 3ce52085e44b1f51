import { drawPicture, uploadDrawing } from "@citrine/dev/demo/pictures.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { choosePhotos } from "../support/photos.js";
import { button, expect, field, radio, tab, tap, tapPartialName, text, tour } from "../support/tour.js";

const showcaseTour = tour.extend({
  salon: async ({ server, named }, provide) =>
    provide(
      await openSalon(server, {
        business: { name: named("Estudio Alba") },
        service: { name: named("Corte y peinado") },
        team: ["Lucía Vega", "Marco Ferri"].map(named),
      }),
    ),
});

showcaseTour("showcase, composer and drafts", async ({ server, salon, openPhone, look, t }) => {
  const page = await openPhone(salon.owner);
  await tab(page, t("tabs.Showcase")).click();
  await look(page, "Showcase-empty");
  await tap(page, t("showcase.create"));
  await look(page, "Showcase-create");
  await tapPartialName(page, t("composer.post.title"));
  await look(page, "NewPost-empty");

  const photos = await Promise.all([1, 2, 3].map((seed) => drawPicture("hair", `draft ${seed}`)));
  await choosePhotos(page, t("composer.post.library"), photos);
  await field(page, t("composer.caption")).fill("Capas suaves con flequillo cortina ✨");
  await expect(button(page, t("composer.addPhotos"))).toBeEnabled();
  await look(page, "NewPost");
  await tapPartialName(page, t("composer.service"));
  await look(page, "NewPost-service");
  await radio(page, salon.service.name).click();

  const secondUpload = new Promise((resolve) => page.route("**/media", resolve, { times: 1 }));
  await page.route("**/media", (route) => route.continue(), { times: 1 });
  await tap(page, t("composer.publish"));
  const pausedUpload = await secondUpload;
  await look(page, "Showcase-uploading");

  const posts = [];
  for (const [index, kind] of ["story", "story", "post", "post", "post", "post", "post"].entries()) {
    posts.push(await publish(salon, { kind, mediaUrls: [await uploadDrawing(salon.owner, "hair", `post ${index}`)] }));
  }
  await server.db.query("UPDATE posts SET hidden = true WHERE id = ANY($1)", [[posts[0].id, posts[4].id]]);
  await pausedUpload.abort();
  await expect(text(page, t("posts.hidden"))).toHaveCount(2);
  await look(page, "Showcase-failed");
  await tap(page, t("showcase.draft.discard.action"));
  await look(page, "Showcase-discard");
  await tap(page, t("common.discard.yes"));
  await expect(text(page, t("composer.failed"))).toBeHidden();
  await look(page, "Showcase");

  await tap(page, t("showcase.addStory"));
  await choosePhotos(page, t("composer.story.library"), photos.slice(0, 1));
  await expect(button(page, t("common.picture.remove"))).toBeVisible();
  await page.context().setOffline(true);
  await expect(button(page, t("composer.publish"))).toBeDisabled();
  await look(page, "NewPost-storyOffline");
});

showcaseTour("followers, requests and privacy", async ({ server, salon, openPhone, look, named, t }) => {
  const [elena, hugo, chloe, teo] = await Promise.all(
    ["Elena Ruiz", "Hugo Torres", "Chloé Bernard", "Teo Vidal"].map((name) =>
      signUp(server, { displayName: named(name) }),
    ),
  );
  for (const client of [elena, hugo]) await client.put(`${salon.path}/follow`);
  const page = await openPhone(salon.owner);
  await tab(page, t("tabs.Manage")).click();
  await page.getByRole("switch", { name: t("followers.privacy.toggle") }).click();
  await look(page, "Manage-goPrivate");
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === "PATCH"),
    tap(page, t("followers.privacy.private.yes")),
  ]);
  for (const client of [chloe, teo]) await client.put(`${salon.path}/follow`);

  await tapPartialName(page, t("followers.requests.title"));
  await look(page, "FollowRequests");
  await tab(page, t("followers.blocked.tab")).click();
  await look(page, "Followers-noneBlocked");
  await tab(page, t("followers.title")).click();
  await look(page, "Followers");
  await tap(page, t("followers.options", { name: named("Hugo Torres") }));
  await look(page, "Followers-options");
  await tap(page, t("followers.block.action"));
  await look(page, "Followers-block");
  await tap(page, t("followers.block.yes"));
  await tab(page, t("followers.blocked.tab")).click();
  await expect(text(page, t("followers.unblock.action"))).toBeVisible();
  await look(page, "Followers-blocked");
});
