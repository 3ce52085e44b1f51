import { fireEvent, fireEventAsync, screen } from "@testing-library/react-native";

import { renderApp } from "./support/renderApp";
import { OWNER } from "./support/users";

const MARCO = {
  id: "staff-2",
  name: "Marco",
  userId: null,
  serviceIds: [],
  weeklyHours: [{ weekday: 5, start: "22:00", end: "02:00" }],
};

const press = async (name, role = "button") => fireEventAsync.press(await screen.findByRole(role, { name }));

test("a member's invite and hours draw with a phone's own components", async () => {
  const { gateways } = await renderApp({
    user: OWNER,
    answers: {
      "GET /businesses/business-1/staff": { items: [MARCO] },
      "GET /businesses/business-1/services": { items: [] },
      "GET /staff/staff-2": MARCO,
      "POST /staff/staff-2/invite": { code: "7KQMX4TB" },
    },
  });
  await press("Manage", "tab");
  await press(/^Team/);
  await press(/Marco/);

  // fireEventAsync would await the handler, which resolves only when the sheet closes.
  fireEvent.press(await screen.findByRole("button", { name: /Invite to the app/ }));
  await press("Send the invite");
  expect(screen.getByLabelText("QR code of the invite")).toBeOnTheScreen();
  expect(gateways.sharing.shareLink).toHaveBeenCalledWith({
    url: "citrine://join?code=7KQMX4TB",
    message: "Join the team at Estudio Alba on Citrine. Your code is 7KQM-X4TB.",
  });

  await press("Close");
  await press(/Working hours/);
  expect(await screen.findByText("Ends at 02:00 the next day.")).toBeOnTheScreen();
  expect(gateways.crashReports.record).not.toHaveBeenCalled();
});

test("the time off form is not shown until the team has loaded", async () => {
  await renderApp({ user: OWNER });
  await press("Manage", "tab");
  await press(/^Holidays and closures/);
  await press("Add time off");

  expect(await screen.findByRole("heading", { name: "Add time off" })).toBeOnTheScreen();
  expect(screen.queryByText("The whole business")).toBeNull();
});
