import { screen } from "@testing-library/react-native";

import { INSIGHTS } from "./support/insights";
import { pressControl } from "./support/pressControl";
import { renderApp } from "./support/renderApp";
import { OWNER } from "./support/users";

test("the daily chart gives a screen reader the amounts of both weeks", async () => {
  await renderApp({ user: OWNER, answers: { "GET /businesses/business-1/insights": INSIGHTS } });
  await pressControl("Cash", "tab");
  await pressControl(/Insights/);

  expect(await screen.findByLabelText("Tuesday 8 June, €90.00. Tuesday 1 June, €120.00")).toBeOnTheScreen();
  expect(screen.getByText("Down 25%")).toBeOnTheScreen();
});

test("the income of a member who deleted their account is labelled", async () => {
  const income = { ...INSIGHTS.current.income, byMember: [{ id: "staff-2", name: "", amount: "90.00" }] };
  const insights = { ...INSIGHTS, current: { ...INSIGHTS.current, income } };
  await renderApp({ user: OWNER, answers: { "GET /businesses/business-1/insights": insights } });
  await pressControl("Cash", "tab");
  await pressControl(/Insights/);

  expect(await screen.findByText("Deleted user")).toBeOnTheScreen();
});

test("Export opened from Cash starts on this month's cash", async () => {
  await renderApp({ user: OWNER });
  await pressControl("Cash", "tab");
  await pressControl(/Export/);

  expect(await screen.findByRole("radio", { name: /Cash/ })).toBeChecked();
  expect(screen.getByRole("radio", { name: "This month" })).toBeChecked();
});
