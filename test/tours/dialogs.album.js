// Only `npm run screens` runs this file. Its dialogs reuse components that the other tours scan under `npm test`.
import { paths } from "@citrine/core/paths";
import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { createFollower, publishDrawings } from "../support/feed.js";
import { tab, tap, tapPartialName, tour } from "../support/tour.js";

const openNamedSalon = (server, named, business) =>
  openSalon(server, {
    team: ["Lucía", "Marco"].map(named),
    business: { name: named("Estudio Alba"), ...business },
    service: { name: named("Corte y peinado") },
  });

tour("dialogs of the agenda", async ({ server, openPhone, look, named, t }) => {
  const salon = await openNamedSalon(server, named, { approveBookings: true });
  await salon.bookManually("09:00");
  await salon.book(
    await signUp(server, { displayName: named("Chloé Bernard"), identifier: "chloe@example.com" }),
    "11:00",
  );
  await server.clock.set(salon.at("09:20"));
  const page = await openPhone(salon.owner);

  await tapPartialName(page, t("agenda.pickDate"));
  await look(page, "Agenda-date");
  await tap(page, t("common.close"));

  await tapPartialName(page, t("common.walkIn"));
  await tap(page, t("common.status.no_show"));
  await look(page, "Appointment-noShow");
  await page.getByRole("alertdialog").getByRole("button").first().click();
  await tap(page, t("common.back"));

  await tap(page, t("agenda.requestCount", { count: 1 }));
  await tap(page, t("appointment.decline"));
  await look(page, "Requests-decline");
  await page.getByRole("alertdialog").getByRole("button").first().click();
  await tap(page, t("common.back"));

  await tap(page, t("agenda.add"));
  await tapPartialName(page, `${t("manualBooking.client")}:`);
  await look(page, "ManualBooking-client");
  await tap(page, t("common.close"));
  await tapPartialName(page, `${t("series.repeat")}:`);
  await look(page, "ManualBooking-repeat");
});

tour("dialogs of the showcase", async ({ server, openPhone, look, named, t }) => {
  const salon = await openNamedSalon(server, named);
  const follower = await signUp(server, { displayName: named("Elena Ruiz") });
  await follower.put(`${salon.path}/follow`);
  const post = await publishDrawings(salon, ["front"]);
  const page = await openPhone(salon.owner, { link: `citrine:/${paths.post(post.id)}` });

  await tap(page, t("posts.options"));
  await look(page, "Post-menu");
  await tap(page, t("posts.menu.delete"));
  await look(page, "Post-delete");
  await tap(page, t("posts.deletion.keep"));
  await tap(page, t("common.back"));

  await tab(page, t("tabs.Showcase")).click();
  await tapPartialName(page, t("businessProfile.followers", { count: 1, number: 1 }));
  await tap(page, t("followers.options", { name: named("Elena Ruiz") }));
  await tap(page, t("followers.remove.action"));
  await look(page, "Followers-remove");
});

tour("dialogs of a client", async ({ server, openPhone, look, named, t }) => {
  const salon = await openNamedSalon(server, named);
  const page = await openPhone(await createFollower(server, salon), {
    link: `citrine:/${paths.business(salon.business.id)}`,
  });

  await tap(page, t("following.status.active"));
  await look(page, "BusinessProfile-unfollow");
  await tap(page, t("following.unfollow.active.no"));
  await tap(page, t("posts.options"));
  await look(page, "BusinessProfile-menu");
  await tap(page, t("common.close"));
  await tap(page, t("common.back"));

  await tab(page, t("tabs.Profile")).click();
  await tap(page, t("profile.signOut"));
  await look(page, "Profile-signOut");
  await tap(page, t("profile.stay"));
  await tap(page, t("profile.edit"));
  await tap(page, t("common.picture.add"));
  await look(page, "EditProfile-picture");
});
