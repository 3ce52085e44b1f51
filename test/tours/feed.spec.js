import { paths } from "@citrine/core/paths";
import { uploadDrawing } from "@citrine/dev/demo/pictures.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { createFollower, publishDrawings } from "../support/feed.js";
import { button, expect, radio, tab, tap, text, tour } from "../support/tour.js";

const publishLook = (salon, kind, seeds) =>
  publishDrawings(salon, seeds, {
    kind,
    caption: "Capas suaves con flequillo cortina.",
    serviceId: salon.service.id,
    staffId: salon.team[0].id,
  });

const openNamedSalon = (server, named, name = "Estudio Alba") =>
  openSalon(server, {
    business: { name: named(name) },
    service: { name: named("Corte y peinado"), durationMin: 45, price: "32.00" },
    team: [named("Lucía")],
  });

tour("the feed, a showcase and a story", async ({ server, openPhone, look, named, t }) => {
  const [alba, rizo] = await Promise.all([openNamedSalon(server, named), openNamedSalon(server, named, "Rizo y Luz")]);
  await alba.owner.patch(alba.path, { pictureUrl: await uploadDrawing(alba.owner, "hair", "alba") });
  await Promise.all(
    [rizo, alba, alba, alba, alba].map((salon, index) => publishLook(salon, "story", [`story ${index}`])),
  );
  await Promise.all(Array.from({ length: 9 }, (_item, index) => publishLook(alba, "post", [`post ${index}`])));
  await publishLook(alba, "post", ["front", "side", "back"]);
  // With a screen reader, a story does not advance during the screenshots.
  const page = await openPhone(await createFollower(server, alba, rizo), { handset: { screenReaderEnabled: true } });
  await tab(page, new RegExp(`^${t("tabs.Feed")}`)).click();
  await look(page, "Feed");

  await tap(page.getByRole("article").first(), /^Estudio Alba/);
  await look(page, "BusinessProfile-showcase");
  await tap(page, t("posts.seeAll"));
  await look(page, "BusinessPosts");
  await tap(page, t("common.back"));

  await tap(page, t("feed.unseenStories", { name: alba.business.name }));
  await expect(button(page, t("feed.nextStory"))).toBeVisible();
  await look(page, "StoryViewer");
  await button(page, t("feed.nextStory")).hover();
  await page.mouse.down();
  await expect(button(page, t("posts.menu.mute"))).toBeVisible();
  await page.mouse.up();
  await look(page, "StoryViewer-menu");
  await tap(page, t("posts.menu.report"));
  await tap(page, t("reporting.send"));
  await look(page, "StoryViewer-report");
});

tour("booking a look", async ({ server, openPhone, look, named, t }) => {
  const post = await publishLook(await openNamedSalon(server, named), "post", ["front"]);
  const page = await openPhone(await signUp(server), { link: `citrine:/${paths.post(post.id)}` });
  await expect(button(page, t("posts.look.book"))).toBeVisible();
  await look(page, "Post");

  await tap(page, t("posts.look.book"));
  await radio(page, /^\d\d:\d\d$/)
    .last()
    .click();
  await look(page, "Book-look");
  await tap(page, t("book.confirm"));
  await expect(text(page, t("book.booked"))).toBeVisible();
  await tap(page, new RegExp(t("posts.look.clientTitle")));
  await look(page, "BookingDetail-look");
});

tour("the team's view of a booked look", async ({ server, openPhone, look, named, t }) => {
  const salon = await openNamedSalon(server, named);
  const post = await publishLook(salon, "post", ["front"]);
  const appointment = await salon.book(await signUp(server), "10:00", { postId: post.id });
  const page = await openPhone(salon.owner, { link: `citrine:/${paths.appointment(appointment.id)}` });
  await expect(text(page, t("posts.look.teamTitle"))).toBeVisible();
  await look(page, "Appointment-look");
});

tour("a private profile, and the followed and muted lists", async ({ server, openPhone, look, named, t }) => {
  const salon = await openNamedSalon(server, named);
  const post = await publish(salon);
  await salon.owner.patch(salon.path, { isPrivate: true });
  const client = await createFollower(server, salon);
  await client.put(`${salon.path}/mute`);
  const page = await openPhone(client, { link: `citrine:/${paths.post(post.id)}` });
  await expect(text(page, t("posts.unavailable.post"))).toBeVisible();
  await look(page, "Post-unavailable");
  await tap(page, t("common.close"));
  await tab(page, new RegExp(`^${t("tabs.Feed")}`)).click();
  await look(page, "Feed-empty");

  await tab(page, t("tabs.Profile")).click();
  await tap(page, t("following.mutedTitle"));
  await look(page, "MutedAccounts");
  await tap(page, t("common.back"));
  await tap(page, t("following.title"));
  await look(page, "Following");
  await tap(page, /^Estudio Alba/);
  await look(page, "BusinessProfile-private");
  await tap(page, t("following.status.pending"));
  await look(page, "BusinessProfile-withdraw");
});
