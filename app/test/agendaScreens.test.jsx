import { dayNumberOf, HOUR, instantAt, listWeekDates, toMs } from "@citrine/core/time";
import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { HOUR_HEIGHT } from "../src/screens/business/Agenda/grid/geometry";
import { planWeek } from "../src/screens/business/AgendaWeek/weekPlan";
import { APPOINTMENT, MEMBER } from "./support/agenda";
import { renderApp } from "./support/renderApp";
import { OWNER } from "./support/users";

const AGENDA = { team: [MEMBER], items: [APPOINTMENT], carriedOver: [] };

const RESPONSES = {
  "GET /businesses/business-1/agenda": AGENDA,
  "GET /businesses/business-1/agenda/week": AGENDA,
  "GET /appointments/appointment-1": APPOINTMENT,
  "GET /appointments/appointment-1/series/preview": {
    items: [{ date: "2027-07-13", start: "2027-07-13T00:00:00.000Z", conflict: "overlap" }],
  },
};

const layOutGrid = () =>
  fireEventAsync(screen.getByTestId("time-grid"), "layout", { nativeEvent: { layout: { width: 390, height: 600 } } });

const renderAgenda = async (extraResponses) => {
  await renderApp({ user: OWNER, now: toMs(APPOINTMENT.start), answers: { ...RESPONSES, ...extraResponses } });
  await screen.findByText("1 booking");
  await layOutGrid();
};

const dragOneHourDown = (finalState) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(`drag-${APPOINTMENT.id}`), [
      { state: State.BEGAN, absoluteY: 300 },
      { state: State.ACTIVE, absoluteY: 300 },
      { state: State.ACTIVE, absoluteY: 300 + HOUR_HEIGHT },
      { state: finalState, absoluteY: 300 + HOUR_HEIGHT },
    ]),
  );

test("a drop asks for confirmation of the new time", async () => {
  await renderAgenda();
  await dragOneHourDown(State.END);
  expect(await screen.findByText(/It moves to Tuesday 15 June, 03:00/)).toBeOnTheScreen();
});

test("a drop warns when the member does not offer the service", async () => {
  await renderAgenda({ "GET /businesses/business-1/staff": { items: [{ ...MEMBER, serviceIds: [] }] } });
  await dragOneHourDown(State.END);
  expect(await screen.findByText(/Lucía doesn’t usually offer this/)).toBeOnTheScreen();
});

test("a drag that the system cancels removes its preview and asks nothing", async () => {
  await renderAgenda();
  await dragOneHourDown(State.CANCELLED);
  expect([screen.queryByTestId("drop-preview"), screen.queryByText("Move this appointment?")]).toEqual([null, null]);
});

test("a column heading opens that member's week", async () => {
  await renderAgenda();
  await fireEventAsync.press(screen.getByLabelText("Lucía’s week"));
  await screen.findByText("14 Jun – 20 Jun");
  await layOutGrid();
  expect(await screen.findByText("Elena")).toBeOnTheScreen();
});

test("a series whose only repeat overlaps cannot be saved", async () => {
  await renderAgenda();
  await fireEventAsync.press(screen.getByRole("button", { name: /^Elena Ruiz/ }));
  await fireEventAsync.press(await screen.findByText("Repeat this appointment"));
  await screen.findByText("Already booked");
  expect(screen.getByRole("button", { name: "Book" })).toBeDisabled();
});

test.each(["2027-03-28", "2027-10-31"])("10:00 is at one height all week when the clocks change on %s", (date) => {
  const { timezone } = APPOINTMENT;
  const { days } = planWeek({ ...MEMBER, appointments: [] }, timezone, listWeekDates(date));
  const offsets = days.map((day) => instantAt(timezone, dayNumberOf(day.date), 10 * 60) - day.origin);
  expect(offsets).toEqual(Array(7).fill(10 * HOUR));
});
