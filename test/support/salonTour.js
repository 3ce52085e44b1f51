import { openSalon } from "@citrine/dev/kit/salon.js";

import { tab, tour } from "./tour.js";

/** A tour with a `salon` of two members. `openOwnerTab(routeName)` opens its owner's phone on that tab. */
export const salonTour = tour.extend({
  salon: async ({ server, named }, provide) =>
    provide(
      await openSalon(server, {
        team: ["Lucía", "Marco"].map(named),
        business: { name: named("Estudio Alba"), postcode: "28004" },
        service: { name: named("Corte y peinado") },
      }),
    ),
  openOwnerTab: ({ openPhone, salon, t }, provide) =>
    provide(async (routeName) => {
      const page = await openPhone(salon.owner);
      await tab(page, t(`tabs.${routeName}`)).click();
      return page;
    }),
});
