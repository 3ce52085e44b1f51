import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { expect, field, heading, radio, tab, tap, text, tour } from "../support/tour.js";

const starting = (words) => new RegExp(`^${words}`);

tour("opening a business", async ({ server, openPhone, look, named, t }) => {
  const page = await openPhone(await signUp(server, { role: "business", displayName: named("Lucía Vega") }));
  await tap(page, t("common.continue"));
  await look(page, "OpenBusiness-errors");

  await field(page, t("details.name")).fill(named("Estudio Alba"));
  await tap(page, starting(t("details.category")));
  await look(page, "OpenBusiness-category");
  await radio(page, t("categories.hair")).click();
  await tap(page, starting(t("places.search")));
  await page.getByRole("searchbox").fill("28004");
  await tap(page, /^28004/);
  await field(page, t("details.address")).fill(named("Calle del Pez 12"));
  await field(page, t("details.phone")).fill("910 12 34 56");
  await look(page, "OpenBusiness");

  await tap(page, t("common.continue"));
  await look(page, "OpenBusiness-pin");
  await tap(page, t("details.create"));

  await radio(page, t("usualServices.cutAndFinish")).click();
  await field(page, t("services.price", { currency: "EUR" })).fill("32");
  await look(page, "SetUpBusiness-service");
  await tap(page, t("common.continue"));
  await expect(heading(page, t("hours.title"))).toBeVisible();
  await look(page, "SetUpBusiness-hours");

  await tap(page, t("common.back"));
  await look(page, "Agenda-setup");
  await tap(page, t("setup.finish"));
  await tap(page, t("setup.openForBookings"));
  await expect(text(page, t("setup.ready"))).toBeVisible();
  await look(page, "SetUpBusiness");
});

tour("manage", async ({ server, openPhone, look, named, t }) => {
  const { owner, path, team } = await openSalon(server, {
    owner: { identifier: "lucia@example.com" },
    team: ["Lucía", "Marco", "Inès"].map(named),
    business: { name: named("Estudio Alba"), postcode: "28004" },
    service: { name: named("Corte y peinado"), durationMin: 45, price: "32" },
  });
  const colour = { name: named("Balayage"), durationMin: 150, bufferMin: 15, price: "120", staffIds: [team[1].id] };
  await owner.post(`${path}/services`, colour);
  await owner.post(`${path}/services`, { name: "Recogido", durationMin: 60, price: "45,50" });
  for (const [name, price] of Object.entries({ Tinte: 48, Mechas: 75, Flequillo: 8, Keratina: 95, Hidratación: 22 })) {
    await owner.post(`${path}/services`, { name, price, durationMin: 60, staffIds: [team[0].id, team[2].id] });
  }
  const page = await openPhone(owner);

  await tab(page, t("tabs.Manage")).click();
  await look(page, "Manage");
  await tap(page, starting(t("hours.title")));
  await look(page, "Manage-hours");
  await tap(page, t("common.close"));
  await page.getByRole("switch", { name: starting(t("manage.home")) }).click();
  await look(page, "Manage-home");
  await tap(page, t("common.cancel"));

  await tap(page, starting(t("manage.settings")));
  await look(page, "Settings");
  await tap(page, t("common.back"));

  await tap(page, new RegExp(t("manage.editDetails")));
  await look(page, "BusinessDetails");
  await tap(page, starting(t("details.timezone")));
  await look(page, "BusinessDetails-zones");
  await radio(page, new RegExp(t("timeZones.Canary"))).click();
  await tap(page, t("common.save"));
  await look(page, "BusinessDetails-newZone");
  await tap(page, t("details.newZone.yes"));

  await tap(page, starting(t("services.title")));
  await expect(text(page, t("details.saved"))).toBeHidden();
  await look(page, "Services");
  await tab(page, t("services.lists.archived.name")).click();
  await look(page, "Services-empty");
  await tab(page, t("services.lists.offered.name")).click();
  await page.getByRole("searchbox").fill("BALAYÁ");
  await expect(text(page, "Recogido")).toBeHidden();
  await tap(page, /^Balayage/);
  await look(page, "ServiceForm");
  await tap(page, t("services.archive"));
  await look(page, "ServiceForm-archive");
});
