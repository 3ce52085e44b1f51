// Only `npm run screens` runs this file. Its screens reuse components that the other tours scan under `npm test`.
import { cashBookOf } from "@citrine/dev/kit/cash.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { takeDayOff } from "@citrine/dev/kit/team.js";

import { salonTour } from "../support/salonTour.js";
import { expect, radio, tab, tap, tapPartialName, text } from "../support/tour.js";

salonTour("an empty day in the list view", async ({ salon, openPhone, look, t }) => {
  const page = await openPhone(salon.owner);
  await tap(page, t("agenda.changeView"));
  await radio(page, t("agenda.showList")).click();

  await expect(text(page, t("agenda.emptyDay"))).toBeVisible();
  await look(page, "Agenda-empty");
});

salonTour("the last request is confirmed", async ({ server, salon, openPhone, look, t }) => {
  await salon.owner.patch(salon.path, { approveBookings: true });
  await salon.book(await signUp(server), "10:00");
  const page = await openPhone(salon.owner);
  await tap(page, t("agenda.requestCount", { count: 1 }));
  await tap(page, t("appointment.confirm"));

  await expect(text(page, t("agenda.noRequests"))).toBeVisible();
  await expect(text(page, t("appointment.approved"))).toBeHidden();
  await look(page, "Requests-empty");
});

salonTour("the last affected booking is kept", async ({ salon, openPhone, look, t }) => {
  const [member] = salon.team;
  await salon.bookManually("10:00", { staffId: member.id });
  await takeDayOff(salon, member);
  const page = await openPhone(salon.owner);
  await tap(page, t("affected.count", { count: 1 }));
  await tapPartialName(page, t("affected.more"));
  await tap(page, t("affected.keep"));

  await expect(text(page, t("affected.none"))).toBeVisible();
  await look(page, "AffectedBookings-empty");
});

salonTour("the last unpaid visit is made free", async ({ server, salon, openPhone, look, t }) => {
  await server.clock.set(salon.at("10:00"));
  await cashBookOf(server, salon).completeVisit("09:00");
  const page = await openPhone(salon.owner);
  await tapPartialName(page, t("common.walkIn"));
  await look(page, "Appointment-unpaid");
  await tap(page, t("common.back"));

  await tab(page, t("tabs.Cash")).click();
  await tapPartialName(page, t("cash.awaiting.title"));
  await tap(page, t("cash.noCharge.action"));
  await tap(page, t("cash.noCharge.yes"));

  await expect(text(page, t("cash.awaiting.none"))).toBeVisible();
  await look(page, "AwaitingPayment-empty");
});
