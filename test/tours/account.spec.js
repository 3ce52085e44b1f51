import { openSalon } from "@citrine/dev/kit/salon.js";
import { joinTeam } from "@citrine/dev/kit/team.js";

import { expect, field, heading, tab, tap, tour } from "../support/tour.js";

tour("account settings, and deletion as a team member", async ({ server, openPhone, look, named, t }) => {
  const [salon, otherSalon] = await Promise.all([
    openSalon(server, { team: ["Lucía", "Marco"], business: { name: named("Estudio Alba") } }),
    openSalon(server),
  ]);
  const member = await joinTeam(server, salon, salon.team[1], { identifier: "marco@example.com" });
  await salon.bookManually("09:00", { staffId: salon.team[1].id });
  await otherSalon.book(member, "11:00");
  const page = await openPhone(member);

  await tab(page, t("tabs.Profile")).click();
  await tap(page, t("deleteAccount.title"));
  await look(page, "DeleteAccount-member");
  await tap(page, t("common.back"));

  await tap(page, new RegExp(t("account.title")));
  await look(page, "Account");
  await tap(page, new RegExp(t("account.devices.signOut")));
  await look(page, "Account-signOutOthers");
  await tap(page, t("account.devices.no"));

  await tap(page, new RegExp(t("account.phone.add")));
  await field(page, t("signIn.phone.label")).fill("612 34 56 78");
  await look(page, "ChangeContact");
  await tap(page, t("signIn.send"));
  await expect(field(page, t("signIn.code.label"))).toBeVisible();
  await look(page, "ConfirmContact");
});

tour("deletion as an owner", async ({ server, openPhone, look, named, t }) => {
  const salon = await openSalon(server, {
    team: ["Lucía", "Marco", "Inés"],
    business: { name: named("Estudio Alba") },
  });
  for (const time of ["09:00", "10:00", "11:00"]) await salon.bookManually(time);
  const page = await openPhone(salon.owner);

  await tab(page, t("tabs.Manage")).click();
  await tap(page, new RegExp(t("manage.settings")));
  await tap(page, t("deleteAccount.title"));
  await look(page, "DeleteAccount");
  await tap(page, t("deleteAccount.submit"));
  await look(page, "DeleteAccount-confirm");
  await tap(page, t("deleteAccount.yes"));
  await expect(heading(page, t("deleteAccount.done"))).toBeVisible();
  await look(page, "Welcome-accountDeleted");
});
