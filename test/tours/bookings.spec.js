import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { expect, tab, text, tour } from "../support/tour.js";

tour("bookings", async ({ server, openPhone, look, named, t }) => {
  const salon = await openSalon(server, {
    business: { name: named("Estudio Alba") },
    service: { name: named("Corte") },
  });
  const client = await signUp(server);
  const page = await openPhone(client);
  await tab(page, t("tabs.Bookings")).click();
  await look(page, "Bookings-empty");

  await salon.book(client, "10:00");
  await expect(text(page, salon.business.name)).toBeVisible();
  await look(page, "Bookings");
});
