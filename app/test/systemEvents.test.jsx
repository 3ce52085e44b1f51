// What only a phone has: the back button, notification taps, the background state and the launch screen.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, BackHandler } from "react-native";

import { fakeGateways } from "./support/fakeGateways";
import { createLocalPush } from "./support/localPush";
import { renderApp } from "./support/renderApp";
import { OWNER } from "./support/users";

const CLIENT_SIDE_NOTICE = { type: "reminder", side: "client", targetPath: "/bookings/appointment-1" };
const SAME_SIDE_NOTICE = { type: "reminder", targetPath: "/bookings/appointment-1" };
const RESPONSES = {
  "GET /businesses/business-1/staff": { items: [] },
  "GET /businesses/business-1/services": {
    items: [{ id: "cut", name: "Cut", durationMin: 30, price: "25.00", currency: "EUR", active: true, staffIds: [] }],
  },
};

// `fireEventAsync` would await the handler, which is pending until its sheet or dialog is answered.
const pressControl = async (name, role = "button") => {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
};

const renderAsOwner = async () => {
  const push = createLocalPush();
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  await renderApp({ user: OWNER, answers: RESPONSES, gateways: { createPush: () => push } });
  return {
    tapNotification: (notice) => act(async () => push.emitOpen(notice)),
    // Android calls the most recent listener first.
    pressBackButton: () => act(async () => addBackListener.mock.lastCall[1]()),
  };
};

const typeInClientForm = async () => {
  await pressControl("Clients", "tab");
  await pressControl("New client");
  await act(async () => fireEvent.changeText(screen.getByLabelText("Name"), "Nora"));
};

describe("a notification for another side, tapped over an unsaved form", () => {
  test("keeps the form when the user declines to discard it", async () => {
    const { tapNotification } = await renderAsOwner();
    await typeInClientForm();

    await tapNotification(CLIENT_SIDE_NOTICE);
    await pressControl("Keep editing");

    expect(screen.getByDisplayValue("Nora")).toBeOnTheScreen();
  });

  test("opens its target when the user discards the form", async () => {
    const { tapNotification } = await renderAsOwner();
    await typeInClientForm();

    await tapNotification(CLIENT_SIDE_NOTICE);
    await pressControl("Discard");

    expect(await screen.findByRole("heading", { name: "Booking" })).toBeOnTheScreen();
  });
});

test("a tapped notification closes the sheet of the previous screen", async () => {
  const { tapNotification } = await renderAsOwner();
  await pressControl("Change the view");

  await tapNotification(SAME_SIDE_NOTICE);

  expect(await screen.findByRole("heading", { name: "Booking" })).toBeOnTheScreen();
});

test("the back button asks before it closes a sheet with typed text", async () => {
  const { pressBackButton } = await renderAsOwner();
  await pressControl("New appointment");
  await pressControl(/^Client:/);
  await pressControl("New client");
  await act(async () => fireEvent.changeText(screen.getByLabelText("Name"), "Nora"));

  await pressBackButton();
  await pressControl("Keep editing");

  expect(screen.getByDisplayValue("Nora")).toBeOnTheScreen();
});

test.each([
  ["reconnects", "background", 2],
  ["keeps", "inactive", 1],
])("the app %s its socket on returning from the %s state", async (_outcome, appState, expectedSocketCount) => {
  const WebSocket = jest.fn(() => ({ close: jest.fn() }));
  await renderApp({ user: OWNER, gateways: { WebSocket } });
  const emitAppState = (state) => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));

  await act(async () => [appState, "active"].forEach(emitAppState));

  expect(WebSocket).toHaveBeenCalledTimes(expectedSocketCount);
});

test("a crash in the first screen hides the launch screen", async () => {
  const logError = jest.spyOn(console, "error").mockImplementation(() => {});
  const timezone = () => {
    throw new Error("The time zone is unavailable.");
  };

  const { gateways } = await renderApp({ user: OWNER, gateways: { device: { ...fakeGateways().device, timezone } } });
  logError.mockRestore();

  expect(gateways.crashReports.record).toHaveBeenCalled();
  expect(gateways.splash.hide).toHaveBeenCalled();
});
