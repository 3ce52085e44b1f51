import { addDays } from "@citrine/core/time";
import { everyDay, openSalon } from "@citrine/dev/kit/salon.js";
import { bookSeries } from "@citrine/dev/kit/series.js";
import { takeDayOff } from "@citrine/dev/kit/team.js";

import { pressAndHold } from "../support/drag.js";
import { button, radio, tap, tour } from "../support/tour.js";

const MONDAY = "2027-06-07";

// Days after MONDAY, time, duration in minutes, client and final status.
const VISITS = [
  [0, "09:00", 60, "Elena Ruiz", "completed"],
  [0, "11:00", 90, "Sofía Molina", "completed"],
  [1, "09:30", 30, "Iván Prieto", "no_show"],
  [1, "10:30", 45, "Noa García", "completed"],
  [1, "12:00", 60, "Alejandra Gil", "completed"],
  [3, "10:30", 60, "Hugo Torres"],
  [4, "09:00", 90, "Chloé Bernard"],
  [2, "10:00", 45, "Teo Vidal", "completed"],
];

tour("a drag in the day view, and the week view", async ({ server, openPhone, look, named, t }) => {
  const salon = await openSalon(server, {
    team: ["Lucía", "Marco"].map(named),
    weeklyHours: everyDay("09:00", "14:00").slice(1),
    service: { name: named("Corte y peinado") },
  });
  const createClient = async (name) => (await salon.owner.post(`${salon.path}/clients`, { name: named(name) })).id;
  await takeDayOff(salon, salon.team[0], "2027-06-12");
  for (const [dayIndex, time, durationMin, name, status] of VISITS) {
    const details = { date: addDays(MONDAY, dayIndex), durationMin, clientRecordId: await createClient(name) };
    const { id } = await salon.bookManually(time, details);
    if (status) await salon.owner.post(`/appointments/${id}/status`, { status });
  }
  await bookSeries(salon, "12:00", { date: "2027-06-10", clientRecordId: await createClient("Marta Lozano") });
  const page = await openPhone(salon.owner);

  const movePointerBy = await pressAndHold(button(page, /^Hugo Torres/));
  await movePointerBy(120, -40);
  await look(page, "Agenda-drag");
  await page.mouse.up();
  await look(page, "Agenda-drop");
  await tap(page, t("agenda.confirmMove.no"));

  await tap(page, t("agenda.changeView"));
  await look(page, "Agenda-views");
  await radio(page, t("agenda.showWeek")).click();
  await look(page, "AgendaWeek");
});
