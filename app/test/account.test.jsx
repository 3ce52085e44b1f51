import { fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { pressControl } from "./support/pressControl";
import { renderApp } from "./support/renderApp";
import { CLIENT, OWNER } from "./support/users";

const openDeletionDialog = async () => {
  const { gateways, requests } = await renderApp({
    user: CLIENT,
    answers: { "GET /me/deletion-preview": { upcomingCount: 2, workplaces: [] }, "DELETE /me": "" },
  });
  await pressControl("Profile", "tab");
  await pressControl(/Delete account/);
  // `fireEventAsync` would await the handler, which is pending until the dialog is answered.
  fireEvent.press(await screen.findByRole("button", { name: "Delete my account" }));
  return { gateways, countDeletions: () => requests.mock.calls.filter(([{ method }]) => method === "delete").length };
};

test("declining the second step deletes nothing", async () => {
  const { countDeletions } = await openDeletionDialog();
  await pressControl("Keep it");
  expect(await screen.findByText("2 upcoming bookings won’t be cancelled")).toBeOnTheScreen();
  expect(countDeletions()).toBe(0);
});

test("accepting the second step deletes the account and says so", async () => {
  const { countDeletions } = await openDeletionDialog();
  await pressControl("Yes, delete");
  expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
  expect(countDeletions()).toBe(1);
});

test("deletion removes the cached copies of exported and picked files", async () => {
  const { gateways } = await openDeletionDialog();
  await pressControl("Yes, delete");
  await screen.findByText("Your account has been deleted");
  expect(gateways.temporaryFiles.clear).toHaveBeenCalled();
});

test("a user who has not finished onboarding can reach deletion", async () => {
  await renderApp({
    user: { ...CLIENT, displayName: "" },
    answers: { "GET /me/deletion-preview": { upcomingCount: 0, workplaces: [] } },
  });
  await pressControl("Delete account");
  expect(await screen.findByRole("button", { name: "Delete my account" })).toBeEnabled();
});

test("an owner's agenda is fetched for offline reading on the client side too", async () => {
  const { requests } = await renderApp({ user: { ...OWNER, role: "client" } });
  await screen.findByRole("tab", { name: "Bookings" });
  await waitFor(() => expect(requests.mock.calls.map(([{ url }]) => url)).toContain("/businesses/business-1/agenda"));
});

test("a phone confirmed by code shows on the Account screen", async () => {
  await renderApp({
    user: CLIENT,
    answers: {
      "GET /auth/methods": { email: true, sms: true },
      "POST /me/contact/request-code": "",
      "POST /me/contact/verify": { ...CLIENT, phone: "+34612345678" },
    },
  });
  await pressControl("Profile", "tab");
  await pressControl(/Sign-in and data/);
  await pressControl(/Add a phone/);
  await fireEventAsync.changeText(await screen.findByLabelText("Mobile number"), "+34 612 34 56 78");
  await pressControl("Send me a code");
  await fireEventAsync.changeText(await screen.findByLabelText("Code"), "123456");

  expect(await screen.findByRole("button", { name: /Change phone/ })).toHaveTextContent(/612 34 56 78/);
});
