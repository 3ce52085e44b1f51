// Only `npm run screens` runs this file. Its dialogs reuse components that the other tours scan under `npm test`.
import { paths } from "@citrine/core/paths";
import { drawPicture } from "@citrine/dev/demo/pictures.js";
import { cashBookOf } from "@citrine/dev/kit/cash.js";
import { signUp } from "@citrine/dev/kit/people.js";

import { choosePhotos } from "../support/photos.js";
import { salonTour } from "../support/salonTour.js";
import { radio, tap, tapPartialName } from "../support/tour.js";

salonTour("dialogs of the cash book", async ({ server, salon, openOwnerTab, look, t }) => {
  await cashBookOf(server, salon).close({ openingFloat: "100", countedCash: "100" }, "2027-06-10");
  const page = await openOwnerTab("Cash");

  await tap(page, t("cash.reopen.action"));
  await look(page, "Cash-reopen");
  await tap(page, t("cash.reopen.no"));

  await tap(page, t("cash.past.title"));
  await tap(page, t("cash.past.pick"));
  await look(page, "PastCashDays-date");
});

salonTour("dialog of an export's date range", async ({ openOwnerTab, look, t }) => {
  const page = await openOwnerTab("Cash");
  await tapPartialName(page, t("dataExport.title"));
  await tapPartialName(page, `${t("dataExport.from")}:`);
  await look(page, "Export-date");
});

salonTour("dialog of the week's member", async ({ salon, openPhone, look, t }) => {
  const page = await openPhone(salon.owner);
  await tap(page, t("agenda.changeView"));
  await radio(page, t("agenda.showWeek")).click();
  await tap(page, t("agendaWeek.changeMember"));
  await look(page, "AgendaWeek-member");
});

salonTour("dialog of a series' visit count", async ({ salon, openPhone, look, t }) => {
  const page = await openPhone(salon.owner);
  await tap(page, t("agenda.add"));
  await tapPartialName(page, `${t("series.repeat")}:`);
  await radio(page, t("series.interval", { count: 4 })).click();
  await tapPartialName(page, `${t("series.total")}:`);
  await look(page, "ManualBooking-visitCount");
});

salonTour("dialogs of the composer", async ({ salon, openOwnerTab, look, t }) => {
  const page = await openOwnerTab("Showcase");
  await tap(page, t("showcase.create"));
  await tapPartialName(page, t("composer.post.title"));
  await choosePhotos(page, t("composer.post.library"), [await drawPicture("hair", "draft")]);

  await tap(page, t("composer.addPhotos"));
  await look(page, "NewPost-photoSource");
  await tap(page, t("common.close"));

  await tapPartialName(page, t("composer.service"));
  await radio(page, salon.service.name).click();
  await tapPartialName(page, t("composer.member"));
  await look(page, "NewPost-member");
});

salonTour("dialog of a rescheduled booking's member", async ({ server, salon, openPhone, look, t }) => {
  const client = await signUp(server);
  const booking = await salon.book(client, "10:00");
  const page = await openPhone(client, { link: `citrine:/${paths.booking(booking.id)}` });
  await tap(page, t("bookings.reschedule"));
  await tapPartialName(page, salon.service.name);
  await look(page, "Reschedule-member");
});
