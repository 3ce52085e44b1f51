// Only `npm run screens` runs this file. Its dialogs reuse components that the other tours scan under `npm test`.
import { signIn, signUp } from "@citrine/dev/kit/people.js";

import { button, expect, tap, tapPartialName, text, tour } from "../support/tour.js";

const searchBox = (page, name) => page.getByRole("searchbox", { name });

tour("dialog of a guest's language", async ({ openPhone, look, t }) => {
  const page = await openPhone();
  await tapPartialName(page, `${t("profile.language")}:`);
  await look(page, "Welcome-language");
});

tour("dialogs of onboarding", async ({ server, openPhone, look, t }) => {
  const page = await openPhone(await signIn(server, "elena@example.com"));

  await tapPartialName(page, `${t("profile.language")}:`);
  await look(page, "Onboarding-language");
  await tap(page, t("common.close"));

  await tap(page, t("common.continue"));
  await tap(page, t("common.picture.add"));
  await look(page, "Onboarding-picture");
});

tour("dialogs of the search area", async ({ server, openPhone, look, t }) => {
  const page = await openPhone(await signUp(server), { handset: { position: "denied" } });
  await tap(page, t("discover.where"));
  const areaSheet = page.getByRole("dialog", { name: t("discover.where") });

  await tap(areaSheet, t("discover.useLocation"));
  await expect(text(areaSheet, t("discover.location.denied"))).toBeVisible();
  await look(page, "Discover-whereDenied");

  await searchBox(page, t("places.search")).fill("Alcal");
  await expect(button(page, /^Alcalá de Henares/)).toBeVisible();
  await look(page, "Discover-whereResults");

  await searchBox(page, t("places.search")).fill("Xyzzy");
  await expect(text(page, t("places.noPlace"))).toBeVisible();
  await look(page, "Discover-whereNoMatch");

  await tapPartialName(page, `${t("places.country")}:`);
  await searchBox(page, t("places.searchCountry")).fill("Xyzzy");
  await look(page, "Discover-countryNoMatch");
});
