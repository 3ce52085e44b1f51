import { act, fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { createFakeNotifier } from "./support/fakeNotifier";
import { createLocalPush, LOCAL_PUSH_TOKEN } from "./support/localPush";
import { pressControl } from "./support/pressControl";
import { renderApp } from "./support/renderApp";
import { CLIENT, OWNER } from "./support/users";

const NOW = "2027-06-10T08:00:00.000Z";
const NOTICE_TYPES = [
  "reminder",
  "booking_change",
  "new_post",
  "follow_request",
  "follow_accepted",
  "slot_freed",
  "moderation",
];
const REMINDER_NOTICE = { type: "reminder", targetPath: "/bookings/appointment-1" };
const WITH_REMINDER = { "GET /me/reminders": { items: [{ id: "reminder-1", dueAt: "2027-06-14T08:00:00.000Z" }] } };

const findRequests = (requests, route) =>
  requests.mock.calls.flat().filter(({ method, url }) => `${method.toUpperCase()} ${url}` === route);

const renderWithLocalPush = async (options) => {
  const push = createLocalPush();
  return { push, ...(await renderApp({ ...options, gateways: { createPush: () => push } })) };
};

const renderBeforePermissionPrompt = async (options) => {
  const notifier = createFakeNotifier();
  notifier.getPermission.mockResolvedValue("requestable");
  await renderApp({ ...options, gateways: { notifier } });
  return notifier;
};

test("the list renders every type of notice", async () => {
  const items = NOTICE_TYPES.map((type) => ({
    id: type,
    type,
    title: `Title of ${type}`,
    body: "Body",
    createdAt: NOW,
  }));
  await renderApp({ user: CLIENT, answers: { "GET /notifications": { items, nextCursor: null } } });
  await pressControl("Notifications", "tab");
  expect(await screen.findAllByText(/^Title of/)).toHaveLength(NOTICE_TYPES.length);
});

test("an owner reaches the four toggles from the bell", async () => {
  await renderApp({ user: OWNER });
  await pressControl("Notifications");
  await pressControl("Notification settings");
  expect(await screen.findAllByRole("switch", { checked: true })).toHaveLength(4);
});

test("a notice opened through the PushGateway navigates to its targetPath", async () => {
  const { push } = await renderWithLocalPush({ user: CLIENT });
  await act(async () => push.emitOpen(REMINDER_NOTICE));
  expect(await screen.findByRole("heading", { name: "Booking" })).toBeOnTheScreen();
});

test("a notice with an unknown targetPath opens the list", async () => {
  const { push } = await renderWithLocalPush({ user: CLIENT });
  await act(async () => push.emitOpen({ type: "new_post", targetPath: "/unknown/1" }));
  expect(await screen.findByRole("heading", { name: "Notifications" })).toBeOnTheScreen();
});

test("a notice opened while signed out navigates after sign-in", async () => {
  const { push } = await renderWithLocalPush({
    answers: {
      "GET /auth/methods": { email: true, sms: false },
      "POST /auth/request-code": {},
      "POST /auth/verify": { token: "token", user: CLIENT },
    },
  });
  await act(async () => push.emitOpen(REMINDER_NOTICE));

  await fireEventAsync.changeText(await screen.findByLabelText("E-mail address"), CLIENT.email);
  await pressControl("Send me a code");
  await fireEventAsync.changeText(await screen.findByLabelText("Code"), "123456");
  expect(await screen.findByRole("heading", { name: "Booking" })).toBeOnTheScreen();
});

test("a new push token is saved to the profile", async () => {
  const { requests } = await renderApp({ user: { ...CLIENT, pushToken: null } });
  await waitFor(() =>
    expect(findRequests(requests, "PATCH /me")).toMatchObject([
      { data: JSON.stringify({ pushToken: LOCAL_PUSH_TOKEN }) },
    ]),
  );
});

test("the Android channels are named in the user's language", async () => {
  const { gateways } = await renderApp({ user: { ...CLIENT, locale: "fr" } });
  expect(gateways.notifier.setChannelNames.mock.lastCall).toMatchObject([{ appointment: "Vos rendez-vous" }]);
});

test("a client without a booking is not prompted for permission", async () => {
  const notifier = await renderBeforePermissionPrompt({ user: CLIENT });
  await pressControl("Notifications", "tab");
  expect(await screen.findByText("Turn on notifications")).toBeOnTheScreen();
  expect(notifier.requestPermission).not.toHaveBeenCalled();
});

test.each([
  ["a client with a booking", { user: CLIENT, answers: WITH_REMINDER }],
  ["an owner", { user: OWNER }],
])("%s is prompted for permission", async (_description, options) => {
  const notifier = await renderBeforePermissionPrompt(options);
  await waitFor(() => expect(notifier.requestPermission).toHaveBeenCalledTimes(1));
});

test("signing out removes the scheduled reminders", async () => {
  const answers = { ...WITH_REMINDER, "POST /auth/sign-out": {} };
  const { gateways } = await renderApp({ user: CLIENT, now: Date.parse(NOW), answers });
  await waitFor(() => expect(gateways.notifier.schedule).toHaveBeenCalled());

  await pressControl("Profile", "tab");
  // fireEventAsync would await the handler, which resolves only when the dialog is answered.
  fireEvent.press(await screen.findByRole("button", { name: "Sign out" }));
  await screen.findByRole("button", { name: "Stay" });
  await pressControl("Sign out");
  await screen.findByLabelText("E-mail address");
  expect(await gateways.notifier.getScheduledIds()).toEqual([]);
});
