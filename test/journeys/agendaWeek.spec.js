import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { joinTeam } from "@citrine/dev/kit/team.js";

import { pressAndHold } from "../support/drag.js";
import { button, expect, heading, radio, tap, test } from "../support/journey.js";

const getDayColumn = (page, name) => page.getByRole("group", { name });

test("an owner plans a colleague's next week, then opens one of its days", async ({ server, openPhone }) => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  await salon.book(await signUp(server), "10:00", { staffId: salon.team[1].id });
  const page = await openPhone(salon.owner);

  await tap(page, "Lucía’s week");
  await tap(page, "Choose a team member");
  await radio(page, /Marco/).click();
  await tap(page, "Next week");
  await tap(page, "Book 09:30, Friday 18 June");
  await page.getByRole("checkbox", { name: "Cut and finish" }).click();
  await tap(page, "Book · €25.00");
  await expect(button(getDayColumn(page, "Friday 18 June"), /^Walk-in/)).toBeInViewport();

  const tuesday = getDayColumn(page, "Tuesday 15 June");
  const movePointerBy = await pressAndHold(button(tuesday, /^Elena Ruiz/));
  await movePointerBy((await tuesday.boundingBox()).width, 0);
  await page.mouse.up();
  await tap(page, "Yes, move");
  await tap(page, "Open Wednesday 16 June");

  await expect(button(page.getByRole("group", { name: "Marco" }), /^Elena Ruiz.*10:00 to 11:00/)).toBeVisible();
});

test("a team member reads their own week on a small phone", async ({ server, openPhone }) => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  await salon.book(await signUp(server), "10:00", { staffId: salon.team[1].id, date: "2027-06-11" });
  await salon.bookManually("10:00", { date: "2027-06-11" });
  const page = await openPhone(await joinTeam(server, salon, salon.team[1]), { viewport: { width: 320, height: 640 } });

  await tap(page, "Change the view");
  await radio(page, "Show the week").click();

  await expect(heading(page, "Marco")).toBeVisible();
  await expect(button(getDayColumn(page, "Friday 11 June"), /^Elena Ruiz/)).toBeInViewport();
  await expect(button(page, /^Walk-in|^Book |Choose a team member/)).toHaveCount(0);
});
