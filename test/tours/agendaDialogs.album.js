// Only `npm run screens` runs this file. Its dialogs reuse components that the other tours scan under `npm test`.
import { signUp } from "@citrine/dev/kit/people.js";
import { takeDayOff } from "@citrine/dev/kit/team.js";

import { pressAndHold } from "../support/drag.js";
import { salonTour } from "../support/salonTour.js";
import { button, expect, field, tap, tapPartialName, text } from "../support/tour.js";

const TODAY = "2027-06-10";

salonTour("dialogs of a manual booking's client", async ({ salon, openPhone, look, named, t }) => {
  await salon.owner.post(`${salon.path}/clients`, { name: named("Marta Lozano"), phone: "612345678" });
  const page = await openPhone(salon.owner);
  await tap(page, t("agenda.add"));
  await tapPartialName(page, `${t("manualBooking.client")}:`);
  await tapPartialName(page, "Marta Lozano");

  await tapPartialName(page, `${t("manualBooking.client")}:`);
  await look(page, "ManualBooking-changeClient");

  await tap(page, t("clients.new"));
  await field(page, t("clients.fields.phone")).fill("612");
  await tap(page, t("clients.add"));
  await look(page, "ManualBooking-newClient");

  await tap(page, t("common.close"));
  await look(page, "ManualBooking-discardClient");
});

salonTour("dialogs of a manual booking's date and time", async ({ salon, openPhone, look, t }) => {
  const page = await openPhone(salon.owner);
  await tap(page, t("agenda.add"));

  await tapPartialName(page, `${t("placement.date")}:`);
  await look(page, "ManualBooking-date");
  await tap(page, t("common.close"));

  await tapPartialName(page, `${t("placement.start")}:`);
  await look(page, "ManualBooking-time");
});

salonTour("dialogs of a repeated appointment", async ({ salon, openPhone, look, t }) => {
  const client = await salon.owner.post(`${salon.path}/clients`, { name: "Marta Lozano" });
  await salon.bookManually("11:00", { date: TODAY, clientRecordId: client.id });
  const page = await openPhone(salon.owner);
  await tap(page, /^Marta Lozano/);
  await tap(page, t("series.repeatAppointment"));

  await tapPartialName(page, `${t("series.repeat")}:`);
  await look(page, "RepeatAppointment-interval");
});

salonTour("dialog of a drop with every warning", async ({ server, salon, openPhone, look, named, t }) => {
  const [owner, colleague] = salon.team;
  await salon.owner.patch(`/services/${salon.service.id}`, { staffIds: [owner.id] });
  await takeDayOff(salon, colleague, TODAY);
  await salon.book(await signUp(server, { displayName: named("Hugo Torres") }), "11:00", { date: TODAY });
  const page = await openPhone(salon.owner);

  const movePointerBy = await pressAndHold(button(page, /^Hugo Torres/));
  await movePointerBy(160, 0);
  await page.mouse.up();
  await expect(text(page.getByRole("alertdialog"), t("placement.outsideHours"))).toBeVisible();
  await look(page, "Agenda-dropWarnings");
});
