import { cashBookOf } from "@citrine/dev/kit/cash.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { button, expect, field, radio, tab, tap, test, text } from "../support/journey.js";

const total = (page, name) => page.getByRole("group").filter({ hasText: name });

const openCash = async (openPhone, salon) => {
  const page = await openPhone(salon.owner);
  await tab(page, "Cash").click();
  await expect(total(page, "Income")).toBeVisible();
  return page;
};

test("acceptance 9: completing a €25 visit and accepting the prompt adds the income and the visit", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server);
  await salon.book(await signUp(server), "09:00");
  await server.clock.set(salon.at("10:00"));
  const page = await openCash(openPhone, salon);
  await expect(total(page, "Income")).toContainText("€0.00");
  await tab(page, "Clients").click();
  await expect(button(page, /Elena Ruiz/)).not.toContainText("1 visit");

  await tab(page, "Agenda").click();
  await tap(page, /Elena/);
  await tap(page, "Complete");
  await tap(page, "Yes, complete");
  await tap(page, "Record €25.00");
  await expect(button(page, "€25.00 paid")).toBeVisible();
  await tap(page, "Back");

  await tab(page, "Cash").click();
  await expect(total(page, "Income")).toContainText("€25.00");
  await expect(button(page, /Cut and finish · Elena Ruiz/)).toContainText("+€25.00");
  await tab(page, "Clients").click();
  await expect(button(page, /Elena Ruiz/)).toContainText("1 visit");
});

test("acceptance 10: a closed day refuses an entry with a message, on every phone", async ({ server, openPhone }) => {
  const salon = await openSalon(server);
  await cashBookOf(server, salon).add();
  const [desk, other] = await Promise.all([openCash(openPhone, salon), openCash(openPhone, salon)]);
  await tap(other, "Add an entry");
  await field(other, "Amount").fill("12");

  await tap(desk, "Close the day");
  await tap(desk, "€100.00");
  await field(desk, /Counted cash/).fill("122,50");
  await tap(desk, "Close the day");
  await expect(text(desk, "Closed · Thursday 10 June")).toBeVisible();
  await expect(text(desk, "€2.50 short")).toBeVisible();
  await tap(desk, "Add an entry");
  await expect(desk.getByRole("alertdialog")).toContainText("This day is closed.");
  await tap(desk, "Keep closed");

  await tap(other, "Save");
  await expect(other.getByRole("alert")).toContainText("This day is closed.");
  await expect(total(desk, "Income")).toContainText("€25.00");

  await tap(other, /Reopen the day/);
  await tap(other, "Reopen");
  await expect(other.getByRole("alert")).toHaveCount(0);
  await tap(other, "Save");
  await expect(total(desk, "Income")).toContainText("€37.00");
  await expect(text(desk, "Reopened")).toBeVisible();
});

test("an entry on a closed day can be voided after the prompt to reopen the day", async ({ server, openPhone }) => {
  const salon = await openSalon(server);
  const cashBook = cashBookOf(server, salon);
  await cashBook.add({ description: "Olaplex" });
  await cashBook.close({ openingFloat: "100", countedCash: "125" });
  const page = await openCash(openPhone, salon);

  await tap(page, /Olaplex/);
  await tap(page, "Reopen");
  await field(page, "Reason").fill("Wrong amount");
  await tap(page, "Void entry");

  await expect(text(page, "Voided: Wrong amount")).toBeVisible();
});

test("an entry whose reply is lost keeps what was typed, counts once, and can be voided", async ({
  server,
  openPhone,
}) => {
  const page = await openCash(openPhone, await openSalon(server));
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route("**/cash-entries", loseReply, { times: 1 });

  await tap(page, "Add an entry");
  await tab(page, "Expense").click();
  await field(page, "Amount").fill("24,5");
  await radio(page, "Card").click();
  await field(page, /Description/).fill("Towels");
  await tap(page, "Save");
  await expect(text(page, "We couldn’t reach Citrine.")).toBeVisible();
  await expect(field(page, "Amount")).toHaveValue("24,5");
  await tap(page, "Save");
  await expect(total(page, "Card")).toContainText("-€24.50");

  await tap(page, /Towels/);
  await tap(page, "Wrong amount");
  await tap(page, "Void entry");
  await expect(text(page, "Voided: Wrong amount")).toBeVisible();
  await expect(total(page, "Expenses")).toContainText("€0.00");

  await page.context().setOffline(true);
  await expect(button(page, "Add an entry")).toBeDisabled();
  await expect(text(page, "You need a connection to add entries")).toBeVisible();
});

test("unpaid visits wait in Cash until they are paid, here in two parts, or made free", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server);
  const book = cashBookOf(server, salon);
  const [, , latest] = await Promise.all(["09:00", "10:00", "11:00"].map((time) => book.completeVisit(time)));
  const page = await openCash(openPhone, salon);
  const payNext = () => button(page, "Take payment").first().click();

  await tap(page, /Awaiting payment.*3 visits · €75.00/);
  await payNext();
  await expect(field(page, "Amount")).toHaveValue("25");
  await book.add({ appointmentId: latest.id, method: "transfer" });
  await tap(page, "Record €25.00");
  await expect(text(page, "This visit’s payments have just changed.")).toBeVisible();
  await expect(text(page, "€25.00 paid")).toBeVisible();
  await tap(page, "Back");
  await expect(button(page, "Take payment")).toHaveCount(2);

  await payNext();
  await field(page, "Amount").fill("10");
  await page.getByRole("switch", { name: "Split the payment" }).click();
  await tap(page, "Record €10.00");
  await tap(page, "Record €15.00");
  await expect(button(page, "No charge")).toHaveCount(1);

  await tap(page, "No charge");
  await tap(page, "Make it free");
  await tap(page, "Back to Cash");
  await expect(total(page, /Cash|Card|Transfer/)).toContainText(["€10.00", "€15.00", "€25.00"]);
});

test("an owner on their client side completes a visit from its link, and leaves it unpaid", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server);
  await salon.owner.patch("/me", { role: "client" });
  const { id } = await salon.bookManually("09:00");
  const page = await openPhone(salon.owner, { link: `citrine://appointments/${id}` });

  await tap(page, "Complete");
  await tap(page, "Yes, complete");
  await tap(page, "Not paid yet");
  await expect(button(page, "Awaiting payment")).toBeVisible();
});
