import { cashBookOf } from "@citrine/dev/kit/cash.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { everyDay, openSalon } from "@citrine/dev/kit/salon.js";

import { button, expect, field, radio, tab, tap, test, text } from "../support/journey.js";

const TODAY = "2027-06-10";
const TOMORROW = "2027-06-11";

test("a hard day leaves the agenda, the cash book and the client records in agreement", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco", "Inés"], weeklyHours: everyDay("09:00", "18:00") });
  const [elena, hugo] = [await signUp(server), await signUp(server, { displayName: "Hugo Torres" })];
  await salon.book(elena, "10:30", { staffId: salon.team[1].id, date: TODAY });
  await salon.book(hugo, "12:00", { staffId: salon.team[1].id, date: TODAY });
  const page = await openPhone(salon.owner);

  const getBlock = (memberName, label) => button(page.getByRole("group", { name: memberName }), label);
  const getTotal = (name) => page.getByRole("group").filter({ hasText: name });
  const selectService = () => page.getByRole("checkbox", { name: "Cut and finish" }).click();

  const completeVisit = async (block, settlePayment) => {
    await block.click();
    await tap(page, "Complete");
    await tap(page, "Yes, complete");
    await settlePayment();
    await expect(button(page, /\d paid$|^Awaiting payment/)).toBeVisible();
    await tap(page, "Back");
  };

  const recordPayment = async (amount, method) => {
    await field(page, "Amount").fill(amount);
    await radio(page, method).click();
    await tap(page, `Record €${amount}.00`);
  };

  await test.step("a walk-in is booked with Lucía", async () => {
    await tap(page, "Book 10:00, Lucía");
    await selectService();
    await tap(page, "Book · €25.00");
    await expect(getBlock("Lucía", /^Walk-in.*10:00 to 11:00/)).toBeVisible();
  });

  await test.step("a new client books by phone with Inés", async () => {
    await tap(page, "Book 12:00, Inés");
    await tap(page, "Client: Walk-in");
    await tap(page, "New client");
    await field(page, "Name").fill("Marta Lozano");
    await field(page, "Phone").fill("612 34 56 78");
    await tap(page, "Add client");
    await selectService();
    await tap(page, "Book · €25.00");
    await expect(getBlock("Inés", /^Marta Lozano.*12:00 to 13:00/)).toBeVisible();
  });

  await test.step("Marco is off sick, and each of his bookings goes to the colleague who is free", async () => {
    await tab(page, "Manage").click();
    await tap(page, /^Team/);
    await tap(page, /^Marco/);
    await tap(page, /^Time off/);
    await tap(page, "Add time off");
    await tap(page, "Save");
    await tap(page, "Share out among the team");
    await tap(page, "Share out");
    await expect(text(page, "Nothing left to rearrange")).toBeVisible();
    await tap(page, "Back to the agenda");

    await expect(getBlock("Inés", /^Elena Ruiz.*10:30/)).toBeVisible();
    await expect(getBlock("Lucía", /^Hugo Torres.*12:00/)).toBeVisible();
    expect((await elena.get("/notifications")).items[0].body).toContain("with Inés");
  });

  await test.step("the price rises to €28, and the walk-in is still asked for €25", async () => {
    await tab(page, "Manage").click();
    await tap(page, /^Services/);
    await tap(page, /^Cut and finish/);
    await field(page, "Price (EUR)").fill("28");
    await tap(page, "Save");
    await expect(button(page, /^Cut and finish.*€28\.00/)).toBeVisible();
    await tap(page, "Back");

    await server.clock.set(salon.at("13:00", TODAY));
    await tab(page, "Agenda").click();
    await completeVisit(getBlock("Lucía", /^Walk-in/), () => tap(page, "Record €25.00"));
  });

  await test.step("Elena gets a discount, Hugo's payment is mistyped, and Marta leaves without paying", async () => {
    await completeVisit(getBlock("Inés", /^Elena Ruiz/), () => recordPayment("20", "Card"));
    await completeVisit(getBlock("Lucía", /^Hugo Torres/), () => recordPayment("250", "Cash"));
    await completeVisit(getBlock("Inés", /^Marta Lozano/), () => tap(page, "Not paid yet"));
    await tab(page, "Cash").click();
    await expect(getTotal("Income")).toContainText("€295.00");
  });

  await test.step("the wrong entry is voided and entered again", async () => {
    await tap(page, /Cut and finish · Hugo Torres/);
    await tap(page, "Wrong amount");
    await tap(page, "Void entry");
    await expect(button(page, /Awaiting payment.*2 visits · €50.00/)).toBeVisible();

    await tab(page, "Agenda").click();
    await getBlock("Lucía", /^Hugo Torres/).click();
    await tap(page, "Awaiting payment");
    await tap(page, "Record €25.00");
    await expect(button(page, "€25.00 paid")).toBeVisible();
    await tap(page, "Back");
    await tab(page, "Cash").click();
    await expect(getTotal("Income")).toContainText("€70.00");
  });

  await test.step("the day closes with a matching drawer", async () => {
    await tap(page, "Close the day");
    await tap(page, "€100.00");
    await field(page, /Counted cash/).fill("150");
    await tap(page, "Close the day");
    await expect(text(page, "Closed · Thursday 10 June")).toBeVisible();
    await expect(text(page, "Cash matches")).toBeVisible();
  });

  await test.step("Marta pays the next morning, and the closed day is unchanged", async () => {
    await server.clock.set(salon.at("09:30", TOMORROW));
    await page.reload();
    await tab(page, "Cash").click();
    await expect(text(page, "Open · Friday 11 June")).toBeVisible();
    await tap(page, /Awaiting payment.*1 visit · €25.00/);
    await tap(page, "Take payment");
    await recordPayment("25", "Transfer");
    await tap(page, "Back to Cash");

    await expect(getTotal("Income")).toContainText("€25.00");
    expect(await cashBookOf(server, salon).read(TODAY)).toMatchObject({ closed: true, totals: { income: "70.00" } });
    await tab(page, "Clients").click();
    await expect(button(page, /Elena Ruiz|Hugo Torres|Marta Lozano/)).toContainText(["€20.00", "€25.00", "€25.00"]);
  });
});
