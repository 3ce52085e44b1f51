import { openSalon } from "@citrine/dev/kit/salon.js";
import { takeDayOff } from "@citrine/dev/kit/team.js";

import { expect, radio, tap, text, tour } from "../support/tour.js";

tour("a regular client", async ({ server, openPhone, look, named, t }) => {
  const salon = await openSalon(server, { team: [named("Lucía")], service: { name: named("Corte y peinado") } });
  const client = await salon.owner.post(`${salon.path}/clients`, { name: named("Marta Lozano") });
  await salon.bookManually("11:00", { date: "2027-06-10", clientRecordId: client.id });
  await salon.bookManually("10:30", { date: "2027-08-05" });
  await takeDayOff(salon, null, "2027-09-02");
  const page = await openPhone(salon.owner);

  await tap(page, /^Marta Lozano/);
  await tap(page, t("series.repeatAppointment"));
  await look(page, "RepeatAppointment");
  await tap(page, t("series.bookMore", { count: 3 }));
  await expect(text(page, t("series.following", { count: 3 }))).toBeVisible();
  await expect(text(page, t("series.booked", { count: 3 }))).toBeHidden();
  await tap(page, t("appointment.cancel"));
  await look(page, "Appointment-series");
  await tap(page, new RegExp(t("series.cancelFollowing")));
  await look(page, "Appointment-cancel-following");
  await tap(page, t("series.keepAll"));
  await tap(page, t("common.back"));

  await tap(page, t("agenda.add"));
  await page.getByRole("checkbox", { name: "Corte y peinado" }).click();
  await tap(page, new RegExp(t("series.never")));
  await radio(page, t("series.interval", { count: 4 })).click();
  await text(page, t("series.conflict.time_off")).scrollIntoViewIfNeeded();
  await look(page, "ManualBooking-series");
});
