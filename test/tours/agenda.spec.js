import { signUp } from "@citrine/dev/kit/people.js";
import { everyDay, openSalon } from "@citrine/dev/kit/salon.js";

import { button, expect, radio, tap, text, tour } from "../support/tour.js";

const SPLIT_SHIFT = [...everyDay("09:00", "14:00"), ...everyDay("16:00", "20:00")];
const SERVICES = [
  { name: "Color", durationMin: 90, price: "58", bufferMin: 15 },
  { name: "Brushing", durationMin: 30, price: "18" },
  { name: "Barba", durationMin: 20, price: "12" },
];

// Time, client, index in the team, index of the service, and how it ended.
const VISITS = [
  ["09:00", "Elena Ruiz", 0, 0, "completed"],
  ["09:30", "Iván Prieto", 1, 2, "no_show"],
  ["10:00", "Noa García", 2, 2, "completed"],
  ["10:15", "Sofía Molina", 0, 1],
  ["11:00", "Teo Vidal", 2, 3, "cancelled"],
  ["11:00", "Hugo Torres", 1, 0],
  ["11:45", "Marta Lozano", 2, 1],
  ["12:00", null, 1, 3],
];

const openBusySalon = async (server, named) => {
  const salon = await openSalon(server, {
    team: ["Lucía", "Marco", "Inès"].map(named),
    weeklyHours: SPLIT_SHIFT,
    business: { name: named("Estudio Alba"), approveBookings: true },
    service: { name: named("Corte y peinado"), durationMin: 45, price: "32" },
  });
  const { owner, path, team, at } = salon;
  const services = [salon.service];
  for (const service of SERVICES) {
    services.push(await owner.post(`${path}/services`, { ...service, staffIds: team.map(({ id }) => id) }));
  }
  await owner.post(`${path}/time-off`, { staffId: team[2].id, start: at("09:00"), end: at("10:00") });
  await server.clock.set(at("10:55"));

  for (const [time, name, member, service, status] of VISITS) {
    const client = name && (await owner.post(`${path}/clients`, { name: named(name), phone: "612345678" }));
    const details = { staffId: team[member].id, serviceId: services[service].id, clientRecordId: client?.id };
    const { id } = await salon.bookManually(time, details);
    if (status) await owner.post(`/appointments/${id}/status`, { status });
  }
  const chloe = await signUp(server, { displayName: named("Chloé Bernard") });
  await salon.book(chloe, "12:30", { note: "Juste les pointes, s’il vous plaît." });
  await salon.book(await signUp(server, { displayName: named("Lola Marín") }), "17:00", { date: "2027-06-17" });
  return salon;
};

tour("a full day in the agenda", async ({ server, openPhone, look, named, t }) => {
  const page = await openPhone((await openBusySalon(server, named)).owner);
  await expect(button(page, /^Sofía Molina/)).toBeInViewport();
  await look(page, "Agenda");

  await tap(page, /^Hugo Torres/);
  await look(page, "Appointment");
  await tap(page, t("appointment.complete"));
  await expect(text(page, t("appointment.notStarted"))).toBeVisible();
  await look(page, "Appointment-complete");
  await tap(page, t("appointment.notYet"));
  await tap(page, t("appointment.cancel"));
  await look(page, "Appointment-cancel");
  await tap(page, t("appointment.keep"));

  await tap(page, t("appointment.move"));
  await look(page, "MoveAppointment");
  await tap(page, t("common.back"));
  await tap(page, t("common.back"));

  await tap(page, t("agenda.requestCount", { count: 2 }));
  await look(page, "Requests");
  await tap(page, /^Chloé Bernard/);
  await look(page, "Appointment-request");
  await tap(page, t("common.back"));
  await tap(page, t("common.back"));

  await tap(page, t("agenda.changeView"));
  await radio(page, t("agenda.showList")).click();
  await expect(button(page, /^Teo Vidal/)).toContainText(t("common.status.cancelled"));
  await look(page, "Agenda-list");

  await tap(page, t("agenda.add"));
  await page.getByRole("checkbox", { name: "Color" }).click();
  await look(page, "ManualBooking");
  await tap(page, new RegExp(`^${t("placement.member")}`));
  await expect(radio(page, /^Lucía/)).toContainText(t("placement.standing.busy"));
  await look(page, "ManualBooking-member");
});

tour("twelve columns", async ({ server, openPhone, look, t }) => {
  const team = ["Lucía", "Marco", "Inès", "Dani", "Aitana", "Omar", "Vega", "Bruno", "Carla", "Yago", "Nerea", "Zoe"];
  const salon = await openSalon(server, { team, weeklyHours: SPLIT_SHIFT, service: { name: "Corte" } });
  const times = ["09:00", "10:15", "09:30", "11:00", "09:45"];
  for (const [index, { id }] of salon.team.entries()) {
    await salon.bookManually(times[index % times.length], { staffId: id, date: "2027-06-11" });
  }
  const page = await openPhone(salon.owner);
  await tap(page, t("agenda.nextDay"));

  await button(page, /Corte/).first().hover();
  await page.mouse.wheel(2000, 0);
  await expect(button(page.getByRole("group", { name: "Zoe" }), /Corte/)).toBeInViewport();
  await expect(text(page, "Zoe")).toBeInViewport();
  await expect(text(page, /^10:00$/)).toBeInViewport();
  await look(page, "Agenda-twelve");
});
