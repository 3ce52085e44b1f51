import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { linkToBook } from "../support/booking.js";
import { button, expect, radio, tab, tap, text, tour } from "../support/tour.js";

const SATURDAY = "2027-06-12";

const weeklyHours = [
  ...[1, 2, 3, 4, 5].flatMap((weekday) => [
    { weekday, start: "09:00", end: "13:00" },
    { weekday, start: "16:30", end: "20:00" },
  ]),
  { weekday: 6, start: "10:00", end: "11:00" },
];

const openAlba = async (server, named, business) => {
  const salon = await openSalon(server, {
    business: { name: named("Estudio Alba"), ...business },
    service: { name: named("Corte y peinado"), durationMin: 45, price: "32.00" },
    team: ["Lucía", "Marco", "Inès"].map(named),
    weeklyHours,
  });
  const addService = (name, durationMin, price, team) =>
    salon.owner.post(`${salon.path}/services`, {
      name: named(name),
      durationMin,
      price,
      staffIds: team.map(({ id }) => id),
    });
  const treatment = await addService("Hidratación", 30, "18.00", salon.team.slice(0, 2));
  await addService("Color", 90, "58.00", salon.team);
  await addService("Recogido de novia", 120, "140.00", salon.team.slice(2));
  return { ...salon, treatment };
};

tour("booking a visit", async ({ server, openPhone, look, named, t, format }) => {
  const salon = await openAlba(server, named);
  const page = await openPhone(await signUp(server), { link: linkToBook(salon) });

  for (const name of [/^Corte/, /^Hidratación/]) await page.getByRole("checkbox", { name }).click();
  await look(page, "Book-services");
  await tap(page, t("common.continue"));
  await look(page, "Book-member");
  await radio(page, /^Marco/).click();

  await radio(page, new RegExp(format.day(SATURDAY))).click();
  await look(page, "Book-full");
  await tap(page, t("book.chooseDate"));
  await look(page, "Book-calendar");
  await radio(page, format.day("2027-06-15")).click();
  await radio(page, "16:30").click();
  await look(page, "Book-confirm");
  await tap(page, t("common.back"));
  await look(page, "Book");

  await tap(page, t("common.continue"));
  await salon.bookManually("16:30", { staffId: salon.team[1].id });
  await tap(page, t("book.confirm"));
  await expect(text(page, t("errors.slot_taken"))).toBeVisible();
  await look(page, "Book-taken");
});

tour("bookings", async ({ server, openPhone, look, named, t }) => {
  const salon = await openAlba(server, named, { hideAddress: true });
  const client = await signUp(server);
  const page = await openPhone(client, { timezoneId: "Atlantic/Canary" });
  await tab(page, t("tabs.Bookings")).click();
  await look(page, "Bookings-empty");

  const { id } = await salon.book(client, "10:00", { extraServiceIds: [salon.treatment.id], note: "Solo las puntas." });
  const setStatus = async (status) => {
    await salon.owner.post(`/appointments/${id}/status`, { status });
    await expect(text(page, new RegExp(`^${t(`common.status.${status}`)}$`))).toBeVisible();
  };
  await expect(text(page, salon.business.name)).toBeVisible();
  await look(page, "Bookings");
  await tap(page, /10:00/);
  await look(page, "BookingDetail-pending");
  await setStatus("confirmed");
  await look(page, "BookingDetail");
  await tap(page, t("common.cancel"));
  await look(page, "BookingDetail-cancel");
  await tap(page, t("bookings.keep"));

  await tap(page, t("bookings.reschedule"));
  await look(page, "Reschedule");
  await radio(page, "11:00").click();
  await look(page, "Reschedule-confirm");
  await tap(page, t("bookings.keep"));
  await tap(page, t("common.back"));

  await salon.owner.post(`/appointments/${id}/reschedule`, { start: salon.at("11:00", "2027-06-10") });
  await expect(button(page, t("common.cancel"))).toBeDisabled();
  await look(page, "BookingDetail-late");

  await server.setClock(salon.at("12:00"));
  await setStatus("completed");
  await look(page, "BookingDetail-rate");
  await tap(page, t("common.back"));
  await tab(page, t("bookings.past")).click();
  await look(page, "Bookings-past");
});
