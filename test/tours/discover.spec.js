import { uploadDrawing } from "@citrine/dev/demo/pictures.js";
import { MADRID, signUp } from "@citrine/dev/kit/people.js";
import { everyDay, openSalon } from "@citrine/dev/kit/salon.js";

import { button, expect, radio, tab, tap, text, tour } from "../support/tour.js";

const SPLIT_WEEK = [...everyDay("09:30", "14:00").slice(2), ...everyDay("16:30", "20:00").slice(2, 6)];
const MENU = [
  ["Color", 90, "58"],
  ["Balayage", 150, "110"],
  ["Peinado", 30, "18"],
];

const near = (north, east) => ({ lat: MADRID.lat + north, lng: MADRID.lng + east });

const rate = (server, { business }, count, stars) =>
  server.db.query("UPDATE businesses SET rating_count = $2, rating_stars = $3, follower_count = 9 * $2 WHERE id = $1", [
    business.id,
    count,
    stars,
  ]);

const openTown = async (server, named) => {
  const open = async (name, business, options) => {
    const service = { name: named("Corte"), durationMin: 45, price: "32" };
    const salon = await openSalon(server, { business: { name: named(name), ...business }, service, ...options });
    await salon.owner.patch(salon.path, {
      pictureUrl: await uploadDrawing(salon.owner, salon.business.category, name),
    });
    return salon;
  };
  const [alba, norte] = await Promise.all([
    open("Estudio Alba", { point: near(0.007, -0.006), postcode: "28004" }, { weeklyHours: SPLIT_WEEK }),
    open(
      "Barbería Norte",
      { point: near(0.009, 0.016), category: "barber" },
      { weeklyHours: everyDay("18:00", "21:00") },
    ),
    open(
      "Uñas de Luna",
      { point: near(-0.012, -0.02), category: "nails", hideAddress: true },
      { weeklyHours: everyDay("08:00", "10:00"), service: { name: "Manicura" } },
    ),
    open(
      "Tinta Sur",
      { point: near(-0.008, 0.03), category: "tattoo" },
      { weeklyHours: [], service: { name: "Tatuaje pequeño", price: "70" } },
    ),
  ]);
  for (const [name, durationMin, price] of MENU) {
    await alba.owner.post(`${alba.path}/services`, { name, durationMin, price, staffIds: [alba.team[0].id] });
  }
  await Promise.all([rate(server, alba, 128, 627), rate(server, norte, 86, 413)]);
};

tour("discover", async ({ server, openPhone, look, named, t }) => {
  await openTown(server, named);
  const page = await openPhone(await signUp(server));
  await button(page, named("Estudio Alba")).click();
  await look(page, "Discover");

  await tap(page, t("discover.where"));
  await look(page, "Discover-where");
  await tap(page, t("common.close"));
  await page.getByRole("checkbox", { name: t("discover.otherDay") }).click();
  await look(page, "Discover-day");
  await radio(page, / 15 /).click();

  await page.getByRole("searchbox").fill("corte");
  await expect(text(page, /^Corte/)).toHaveCount(2);
  await look(page, "Discover-searched");
  await radio(page, t("categories.massage")).click();
  await look(page, "Discover-empty");
  await tap(page, t("discover.clearFilters"));

  await text(page, "Estudio Alba").click();
  await look(page, "BusinessProfile");
  await tap(page, t("common.back"));
  await text(page, "Uñas de Luna").click();
  await look(page, "BusinessProfile-home");
  await tap(page, t("common.back"));
  await text(page, "Tinta Sur").click();
  await look(page, "BusinessProfile-unbookable");
  await tap(page, t("common.back"));

  await tab(page, t("tabs.Profile")).click();
  await text(page, t("about.title")).click();
  await look(page, "About");
});
