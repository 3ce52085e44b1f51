import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { joinTeam, takeDayOff } from "@citrine/dev/kit/team.js";

import { button, expect, field, heading, radio, tab, tap, text, tour } from "../support/tour.js";

const SPLIT_SHIFTS = [2, 3, 4, 5].flatMap((weekday) => [
  { weekday, start: "10:00", end: "14:00" },
  { weekday, start: "16:30", end: "20:00" },
]);

const starting = (words) => new RegExp(`^${words}`);

const teamTour = tour.extend({
  salon: async ({ server, named }, provide) =>
    provide(
      await openSalon(server, {
        business: { name: named("Estudio Alba") },
        service: { name: named("Corte y peinado") },
        team: ["Lucía Vega", "Marco Ferri", "Inès Morel", "Noa García"].map(named),
        weeklyHours: [...SPLIT_SHIFTS, { weekday: 6, start: "09:00", end: "14:00" }],
      }),
    ),
  openTeam: ({ openPhone, salon, t }, provide) =>
    provide(async () => {
      const page = await openPhone(salon.owner);
      await tab(page, t("tabs.Manage")).click();
      await tap(page, starting(t("manage.team")));
      return page;
    }),
});

teamTour("team, invites and hours", async ({ server, salon, openTeam, look, t }) => {
  const { owner, path, team } = salon;
  await joinTeam(server, salon, team[1]);
  await owner.post(`/staff/${team[2].id}/invite`);
  await owner.post(`${path}/services`, { name: "Balayage", durationMin: 150, price: "95" });
  await owner.post(`${path}/services`, { name: "Keratina", durationMin: 90, price: "70" });
  const page = await openTeam();
  await look(page, "Team");

  await tap(page, t("team.add"));
  await look(page, "Member-new");
  await tap(page, t("common.back"));

  await tap(page, /^Inès/);
  await look(page, "Member");
  await tap(page, starting(t("invites.inviteAgain")));
  await look(page, "Member-newCode");
  await tap(page, t("invites.replace.yes"));
  await expect(button(page, t("invites.send"))).toBeVisible();
  await look(page, "Member-invite");
  await tap(page, t("common.close"));
  await tap(page, t("team.remove.action"));
  await look(page, "Member-remove");
  await tap(page, t("team.remove.no"));

  await tap(page, starting(t("timeOff.title")));
  await look(page, "TimeOff-empty");
  await tap(page, t("common.back"));

  await tap(page, starting(t("hours.title")));
  await look(page, "Hours");
  await tap(page, `${t("hours.until")}: 20:00`);
  await look(page, "Hours-time");
  await radio(page, "01").click();
  await radio(page, ":30").click();
  await expect(text(page, t("hours.nextDay", { end: "01:30" }))).toBeVisible();
  await tap(page, t("hours.copy"));
  await look(page, "Hours-copy");
});

teamTour("time off and affected bookings", async ({ server, salon, openTeam, look, named, t }) => {
  const { owner, path, team, at } = salon;
  const visits = { "10:00": "Elena Ruiz", "12:00": "Hugo Torres", "17:00": "Chloé Bernard" };
  for (const [time, name] of Object.entries(visits)) {
    await salon.book(await signUp(server, { displayName: named(name) }), time, { staffId: team[1].id });
  }
  await Promise.all([team[0], team[2]].map(({ id }) => salon.bookManually("12:00", { staffId: id })));
  await takeDayOff(salon, team[1]);
  await owner.post(`${path}/time-off`, { staffId: team[3].id, start: at("10:00"), end: at("13:00") });
  await owner.post(`${path}/time-off`, { start: at("00:00", "2027-08-02"), end: at("24:00", "2027-08-15") });
  const page = await openTeam();

  await tap(page, t("affected.count", { count: 3 }));
  await look(page, "AffectedBookings");
  await button(page, t("affected.more")).first().click();
  await look(page, "AffectedBookings-options");
  await tap(page, t("common.close"));
  await tap(page, t("affected.shareOut.action"));
  await look(page, "AffectedBookings-shareOut");
  await tap(page, t("affected.shareOut.no"));
  await tap(page, t("common.back"));
  await tap(page, t("common.back"));

  await tap(page, starting(t("manage.timeOff")));
  await look(page, "TimeOff");
  await button(page, starting(t("timeOff.remove.action", { when: "" })))
    .last()
    .click();
  await look(page, "TimeOff-remove");
  await tap(page, t("timeOff.remove.yes"));
  await expect(text(page, t("timeOff.closed"))).toHaveCount(0);

  await tap(page, t("timeOff.add"));
  await look(page, "AddTimeOff");
  await radio(page, t("timeOff.partOfDay")).click();
  await tap(page, starting(t("hours.until")));
  await radio(page, "08").click();
  await radio(page, ":00").click();
  await tap(page, t("common.save"));
  await expect(text(page, t("fieldErrors.ends_before_start"))).toBeVisible();
  await look(page, "AddTimeOff-partOfDay");
});

teamTour("joining and leaving a team", async ({ server, salon: { owner, team }, openPhone, look, t }) => {
  const { code } = await owner.post(`/staff/${team[1].id}/invite`);
  const person = await signUp(server);
  const withoutCamera = await openPhone(person, { link: "citrine://join", handset: { cameraAllowed: false } });
  await tap(withoutCamera, t("invites.scan"));
  await look(withoutCamera, "JoinTeam-denied");
  await withoutCamera.close();

  const page = await openPhone(person, { link: "citrine://join" });
  await field(page, t("invites.code")).fill(code);
  await look(page, "JoinTeam");
  await tap(page, t("invites.scan"));
  await look(page, "JoinTeam-scan");
  await tap(page, t("common.close"));

  await tap(page, t("invites.join"));
  await expect(heading(page, t("tabs.Agenda"))).toBeVisible();
  await owner.delete(`/staff/${team[1].id}`);
  await expect(text(page, t("invites.leftHint"))).toBeVisible();
  await look(page, "Home-leftTeam");
});
