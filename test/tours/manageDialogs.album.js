// Only `npm run screens` runs this file. Its dialogs reuse components that the other tours scan under `npm test`.
import { uploadDrawing } from "@citrine/dev/demo/pictures.js";
import { signUp } from "@citrine/dev/kit/people.js";

import { salonTour } from "../support/salonTour.js";
import { radio, tab, tap, tapPartialName } from "../support/tour.js";

salonTour("dialogs of a business's visibility", async ({ server, salon, openOwnerTab, look, named, t }) => {
  const client = await signUp(server, { displayName: named("Hugo Torres") });
  await client.put(`${salon.path}/follow`);
  await salon.owner.put(`${salon.path}/blocks/${client.id}`);
  await salon.owner.patch(salon.path, { isPrivate: true, hideAddress: true });
  const page = await openOwnerTab("Manage");

  await page.getByRole("switch", { name: new RegExp(`^${t("manage.home")}`) }).click();
  await look(page, "Manage-showStreet");
  await tap(page, t("common.cancel"));

  await page.getByRole("switch", { name: t("followers.privacy.toggle") }).click();
  await look(page, "Manage-goPublic");
  await tap(page, t("common.cancel"));

  await tapPartialName(page, t("followers.privacy.lists"));
  await tab(page, t("followers.blocked.tab")).click();
  await tap(page, t("followers.unblock.label", { name: named("Hugo Torres") }));
  await look(page, "Followers-unblock");
});

salonTour("dialogs of a business's details", async ({ openOwnerTab, look, t }) => {
  const page = await openOwnerTab("Manage");
  await tapPartialName(page, t("manage.editDetails"));

  await tapPartialName(page, `${t("details.currency")}:`);
  await look(page, "BusinessDetails-currency");
  await tap(page, t("common.close"));

  await tapPartialName(page, t("places.search"));
  await look(page, "BusinessDetails-place");
});

salonTour("dialogs of a business's picture and country", async ({ salon, openOwnerTab, look, t }) => {
  await salon.owner.patch(salon.path, { pictureUrl: await uploadDrawing(salon.owner, "hair", "alba") });
  const page = await openOwnerTab("Manage");
  await tapPartialName(page, t("manage.editDetails"));

  await tap(page, t("common.picture.change"));
  await look(page, "BusinessDetails-picture");
  await tap(page, t("common.close"));

  await tapPartialName(page, `${t("places.country")}:`);
  await look(page, "BusinessDetails-country");
  await page.getByRole("searchbox").fill("Mexi");
  await radio(page, /^M[eé]xi/).click();

  await tapPartialName(page, `${t("details.timezone")}:`);
  await look(page, "BusinessDetails-zonesMexico");
});

salonTour("dialogs of time off", async ({ openOwnerTab, look, t }) => {
  const page = await openOwnerTab("Manage");
  await tap(page, new RegExp(`^${t("manage.timeOff")}`));
  await tap(page, t("timeOff.add"));

  await tapPartialName(page, `${t("timeOff.who")}:`);
  await look(page, "AddTimeOff-who");
  await tap(page, t("common.close"));

  await tapPartialName(page, `${t("timeOff.lastDay")}:`);
  await look(page, "AddTimeOff-date");
  await tap(page, t("common.close"));

  await radio(page, t("timeOff.partOfDay")).click();
  await tapPartialName(page, `${t("hours.until")}:`);
  await look(page, "AddTimeOff-time");
});

salonTour("dialog of a colleague's hours", async ({ openOwnerTab, look, t }) => {
  const page = await openOwnerTab("Manage");
  await tap(page, new RegExp(`^${t("hours.title")}`));
  await tap(page, /^Marco/);
  await tap(page, t("hours.borrow"));
  await look(page, "Hours-borrow");
});
