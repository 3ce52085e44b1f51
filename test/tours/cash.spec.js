import { cashBookOf } from "@citrine/dev/kit/cash.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { button, expect, field, tab, tap, text, tour } from "../support/tour.js";

const MONDAY = "2027-06-14";
const TUESDAY = "2027-06-15";

/** Tuesday at noon: three visits are paid, two are not, and one entry was a mistake. */
const seedCashBook = async (server, named, t) => {
  const salon = await openSalon(server, { service: { name: named("Balayage"), price: "58", durationMin: 30 } });
  const book = cashBookOf(server, salon);
  const visit = async (time, name, payment) => {
    await server.clock.set(salon.at(time));
    const client = await salon.owner.post(`${salon.path}/clients`, { name: named(name) });
    const { id } = await book.completeVisit(time, { clientRecordId: client.id });
    if (payment) await book.add({ appointmentId: id, amount: "58", ...payment });
  };

  await visit("09:00", "Elena Ruiz", { method: "transfer" });
  await book.void(await book.add({ amount: "120", description: "Olaplex" }), named(t("cash.void.reasons.amount")));
  await visit("09:45", "Noa García", { amount: "63" });
  await book.add({ type: "expense", amount: "24.50", description: named("Wella Color Touch") });
  await visit("10:30", "Sofía Molina", { method: "card" });
  await visit("11:00", "Hugo Torres");
  await visit("11:30", "Marta Lozano");

  await book.add({ amount: "1412", method: "card", forDay: MONDAY });
  await book.close({ openingFloat: "100", countedCash: "100" }, MONDAY);
  await book.add({ amount: "386.50", forDay: "2027-06-12" });
  return salon;
};

const openCash = async (openPhone, salon, t) => {
  const page = await openPhone(salon.owner);
  await tab(page, t("tabs.Cash")).click();
  return page;
};

tour("cash entries", async ({ server, openPhone, look, named, t }) => {
  const page = await openCash(openPhone, await seedCashBook(server, named, t), t);
  await look(page, "Cash");

  await tap(page, /Wella/);
  await look(page, "Cash-void");
  await tap(page, t("common.close"));

  await tap(page, t("cash.add"));
  await look(page, "CashEntry");
  await tap(page, new RegExp(t("cashEntry.noVisit")));
  await look(page, "CashEntry-appointments");
  await tap(page, t("common.close"));
  await tap(page, t("common.back"));

  await tap(page, new RegExp(t("cash.awaiting.title")));
  await look(page, "AwaitingPayment");
  await button(page, t("cash.noCharge.action")).first().click();
  await look(page, "AwaitingPayment-noCharge");
  await tap(page, t("cash.noCharge.no"));

  await button(page, t("cash.takePayment")).first().click();
  await field(page, t("cashEntry.amount")).fill("40");
  await look(page, "CashEntry-payment");
});

tour("cash days", async ({ server, openPhone, look, named, t, format }) => {
  const page = await openCash(openPhone, await seedCashBook(server, named, t), t);
  await tap(page, t("cash.close.action"));
  await field(page, t("cash.close.counted")).fill("136");
  await look(page, "CloseCashDay");
  await tap(page, t("cash.close.action"));
  await expect(button(page, t("cash.reopen.action"))).toBeVisible();
  await text(page, format.day(TUESDAY)).scrollIntoViewIfNeeded();
  await look(page, "Cash-closed");

  await tap(page, t("cash.add"));
  await look(page, "Cash-refused");
  await tap(page, t("cash.reopen.no"));

  await tap(page, t("cash.past.title"));
  await look(page, "PastCashDays");
  await tap(page, /412/);
  await look(page, "CashDay");
  await tap(page, t("common.back"));
  await tap(page, t("cash.past.pick"));
  await page.getByRole("radio", { name: format.day("2027-06-13") }).click();
  await expect(text(page, t("cash.noEntriesHint"))).toBeVisible();
  await look(page, "CashDay-empty");
});
