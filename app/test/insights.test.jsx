import { getPeriod, listDates } from "@citrine/core/periods";
import { fireEventAsync, screen } from "@testing-library/react-native";

import { renderApp } from "./support/renderApp";
import { OWNER } from "./support/users";

const buildPeriod = (date, amount) => {
  const period = getPeriod("week", date);
  const rows = [{ id: null, name: null, amount }];
  return {
    ...period,
    cutoff: null,
    income: {
      total: amount,
      byDay: listDates(period).map((day) => ({ date: day, amount: day === date ? amount : "0.00" })),
      byService: rows,
      byMember: rows,
    },
    occupancy: { workingMin: 600, bookedMin: 240, byMember: [] },
    visits: { completedCount: 3, noShowCount: 1, noShowValue: "25.00" },
    clients: { newCount: 1, returningCount: 2 },
    posts: [],
  };
};

const pressControl = async (name, role = "button") => fireEventAsync.press(await screen.findByRole(role, { name }));

test("the daily chart gives a screen reader the amounts of both weeks", async () => {
  const insights = {
    unit: "week",
    current: buildPeriod("2027-06-08", "90.00"),
    previous: buildPeriod("2027-06-01", "120.00"),
  };
  await renderApp({ user: OWNER, answers: { "GET /businesses/business-1/insights": insights } });
  await pressControl("Cash", "tab");
  await pressControl(/Insights/);

  expect(await screen.findByLabelText("Tuesday 8 June, €90.00. Tuesday 1 June, €120.00")).toBeOnTheScreen();
  expect(screen.getByText("Down 25%")).toBeOnTheScreen();
});

test("Export opened from Cash starts on this month's cash", async () => {
  await renderApp({ user: OWNER });
  await pressControl("Cash", "tab");
  await pressControl(/Export/);

  expect(await screen.findByRole("radio", { name: /Cash/ })).toBeChecked();
  expect(screen.getByRole("radio", { name: "This month" })).toBeChecked();
});
