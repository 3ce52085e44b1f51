import { HOUR, MINUTE, spanOfDates, toIso } from "@citrine/core/time";
import { fireEventAsync, screen } from "@testing-library/react-native";

import { i18nFor } from "../src/i18n/i18n";
import { columnOf, proposedPlace } from "../src/screens/business/Agenda/dayPlan";
import * as grid from "../src/screens/business/Agenda/grid/geometry";
import { renderApp } from "./support/renderApp";
import { OWNER } from "./support/users";

const ZONE = "Europe/Madrid";
const TUESDAY = spanOfDates(ZONE, "2027-06-15");

const at = (hours, minutes = 0) => TUESDAY[0] + hours * HOUR + minutes * MINUTE;
const clock = (instant) => i18nFor("en").format.time(instant, ZONE);
const member = (id, start, end) => ({
  id,
  name: id,
  weeklyHours: [1, 2].map((weekday) => ({ weekday, start, end })),
  timeOff: [],
});
const visit = (staffId, hour) => ({
  id: `${staffId} ${hour}`,
  staffId,
  clientName: `Client of ${staffId}`,
  lines: [{ name: "Cut" }],
  status: "confirmed",
  timezone: ZONE,
  start: toIso(at(hour)),
  end: toIso(at(hour, 30)),
  blockedUntil: toIso(at(hour, 45)),
});

test("a day on which the clocks change has 23 or 25 hours", () => {
  const hoursOn = (date) => grid.hoursOf(spanOfDates(ZONE, date)).map(clock);
  expect(hoursOn("2027-03-28").slice(0, -20)).toEqual(["00:00", "01:00", "03:00"]);
  expect(hoursOn("2027-10-31").slice(0, -20)).toEqual(["00:00", "01:00", "02:00", "02:00", "03:00"]);
});

test("a free cell begins where a visit ends", () => {
  const cells = grid.freeCells([at(9), at(11)], [[at(9, 15), at(10, 10)]]);
  expect(cells.map(([start]) => clock(start))).toEqual(["09:00", "10:10", "10:30"]);
});

test("a night shift leaves both ends of the day open, less its time off", () => {
  const column = columnOf({ ...member("Lucía", "22:00", "02:00"), timeOff: [[at(20), at(23)]] }, ZONE, TUESDAY);
  expect(column).toMatchObject({ closed: [[at(2), at(22)]], timeOff: [[at(22), at(23)]] });
});

test("“+” proposes whoever is free soonest, or else the present", () => {
  const team = [member("Lucía", "09:00", "12:00"), member("Marco", "09:00", "12:00")];
  const day = { agenda: { team, carriedOver: [], items: [visit("Lucía", 10)] }, timezone: ZONE, span: TUESDAY };

  expect(proposedPlace(day, at(10, 7))).toEqual({ staffId: "Marco", start: toIso(at(10, 5)) });
  expect(proposedPlace(day, at(-5))).toEqual({ staffId: "Lucía", start: toIso(at(9)) });
  expect(proposedPlace(day, at(18, 2))).toEqual({ start: toIso(at(18)) });
});

test("of 20 columns and 300 appointments, a phone draws those near the screen, from one request", async () => {
  const team = Array.from({ length: 20 }, (_unused, index) => member(`Chair ${index + 1}`, "00:00", "15:00"));
  const items = team.flatMap(({ id }) => Array.from({ length: 15 }, (_unused, hour) => visit(id, hour)));
  const path = "/businesses/business-1/agenda";
  const { requests } = await renderApp({
    user: OWNER,
    now: at(0),
    answers: { [`GET ${path}`]: { team, items, carriedOver: [] } },
  });

  await screen.findByText("300 bookings");
  await fireEventAsync(screen.getByTestId("time-grid"), "layout", {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });

  expect(screen.getAllByText(/Client of/).length).toBeLessThan(100);
  expect(screen.getByText("Chair 3")).toBeOnTheScreen();
  expect(screen.queryByText("Chair 10")).toBeNull();
  expect(requests.mock.calls.filter(([{ url, params }]) => url === path && params.date === "2027-06-15")).toHaveLength(
    1,
  );
});
