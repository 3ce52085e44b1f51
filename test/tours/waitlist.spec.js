import { paths } from "@citrine/core/paths";
import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon, TUESDAY } from "@citrine/dev/kit/salon.js";

import { button, expect, tab, tap, text, tour } from "../support/tour.js";

const SATURDAY = "2027-06-12";

tour("waiting for a full day", async ({ server, openPhone, look, named, t, format }) => {
  const salon = await openSalon(server, {
    business: { name: named("Estudio Alba") },
    service: { name: named("Corte y peinado") },
    team: [named("Lucía")],
  });
  const { business, service } = salon;
  const client = await signUp(server);
  for (const date of [SATURDAY, TUESDAY]) await salon.bookManually("09:00", { date, durationMin: 180 });
  await client.post(`${salon.path}/waitlist`, { serviceId: service.id, date: TUESDAY });
  await salon.book(client, "10:00", { date: "2027-06-22" });

  const path = paths.pickTime({ businessId: business.id, serviceIds: [service.id], date: SATURDAY });
  const page = await openPhone(client, { link: `citrine:/${path}` });
  await expect(button(page, t("waitlist.join"))).toBeEnabled();
  await look(page, "Book-joinWaitlist");
  await tap(page, t("waitlist.join"));
  await expect(text(page, t("waitlist.joined"))).toBeVisible();
  await look(page, "Book-onWaitlist");

  await tap(page, t("common.back"));
  await tab(page, t("tabs.Bookings")).click();
  const leaveButton = button(page, t("waitlist.leaveEntry", { business: business.name, day: format.day(SATURDAY) }));
  await expect(leaveButton).toBeVisible();
  await look(page, "Bookings-waitlist");
  await leaveButton.click();
  await look(page, "Bookings-leaveWaitlist");
});
