import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { getDropPreview, pressAndHold } from "../support/drag.js";
import { button, expect, tap, test, text } from "../support/journey.js";

const TODAY = "2027-06-10";
const HOUR_HEIGHT = 96;
const COLUMN_WIDTH = 172;

const getBlock = (page, memberName) => button(page.getByRole("group", { name: memberName }), /^Elena Ruiz/);

const openAgendaWithBooking = async ({ server, openPhone }, team = ["Lucía", "Marco"]) => {
  const salon = await openSalon(server, { team });
  await salon.book(await signUp(server), "10:00", { date: TODAY });
  await salon.bookManually("09:00", { date: TODAY, staffId: salon.team[1].id });
  return openPhone(salon.owner);
};

test("dragging a booking to a colleague moves it to a 5-minute start once confirmed", async ({ server, openPhone }) => {
  const page = await openAgendaWithBooking({ server, openPhone });

  const movePointerBy = await pressAndHold(getBlock(page, "Lucía"));
  await movePointerBy(COLUMN_WIDTH, (36 / 60) * HOUR_HEIGHT);
  await page.mouse.up();
  await expect(page.getByRole("alertdialog")).toContainText(
    "It moves to Thursday 10 June, 10:35 to 11:35, with Marco.",
  );
  await tap(page, "Yes, move");

  await expect(getBlock(page, "Marco")).toContainText("10:35 to 11:35");
});

test("a drop that is declined leaves the booking unchanged", async ({ server, openPhone }) => {
  const page = await openAgendaWithBooking({ server, openPhone });

  const movePointerBy = await pressAndHold(getBlock(page, "Lucía"));
  await movePointerBy(0, HOUR_HEIGHT);
  await page.mouse.up();
  await tap(page, "Leave it");

  await expect(getDropPreview(page)).toHaveCount(0);
  await expect(getBlock(page, "Lucía")).toContainText("10:00 to 11:00");
});

test("a drop on another booking is refused with its name", async ({ server, openPhone }) => {
  const page = await openAgendaWithBooking({ server, openPhone });

  const movePointerBy = await pressAndHold(getBlock(page, "Lucía"));
  await movePointerBy(COLUMN_WIDTH, -HOUR_HEIGHT / 2);
  await page.mouse.up();

  await expect(text(page, "This overlaps Walk-in, 09:00 to 10:00.")).toBeVisible();
  await expect(getDropPreview(page)).toHaveCount(0);
});

test("holding a booking in a corner scrolls to the last column and the last hour", async ({ server, openPhone }) => {
  const team = ["Lucía", "Marco", "Inés", "Dani", "Aitana", "Omar", "Vega", "Zoe"];
  const page = await openAgendaWithBooking({ server, openPhone }, team);

  await pressAndHold(getBlock(page, "Lucía"));
  const grid = await page.getByTestId("time-grid").boundingBox();
  await page.mouse.move(grid.x + grid.width - 4, grid.y + grid.height - 1, { steps: 3 });
  await expect(getDropPreview(page)).toContainText("23:30");
  await expect(text(page, "Zoe")).toBeInViewport();
  await page.mouse.up();

  await expect(page.getByRole("alertdialog")).toContainText("23:30 to 00:30, with Zoe. This is outside working hours.");
});
