// Only `npm run screens` runs this file. Its screens reuse components that the other tours scan under `npm test`.
import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { tab, tap, tapPartialName, tour } from "../support/tour.js";

tour("empty lists of accounts", async ({ server, openPhone, look, named, t }) => {
  const salon = await openSalon(server, { business: { name: named("Estudio Alba") } });
  const page = await openPhone(salon.owner);
  await tab(page, t("tabs.Manage")).click();

  await tapPartialName(page, t("followers.privacy.lists"));
  await look(page, "Followers-empty");
  await tab(page, t("followers.requests.tab")).click();
  await look(page, "FollowRequests-empty");
  await tap(page, t("common.back"));

  await tapPartialName(page, t("manage.settings"));
  await tap(page, t("following.mutedTitle"));
  await look(page, "MutedAccounts-empty");
});

tour("empty lists of a new client", async ({ server, openPhone, look, t }) => {
  const page = await openPhone(await signUp(server));
  await tab(page, t("tabs.Discover")).waitFor();
  await look(page, "Discover-noBusinesses");

  await tab(page, t("tabs.Bookings")).click();
  await tab(page, t("bookings.past")).click();
  await look(page, "Bookings-pastEmpty");

  await tab(page, t("tabs.Profile")).click();
  await tap(page, t("following.title"));
  await look(page, "Following-empty");
});
