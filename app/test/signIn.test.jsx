import { fireEventAsync, screen } from "@testing-library/react-native";

import { fakeGateways } from "./support/fakeGateways";
import { renderApp } from "./support/renderApp";
import { CLIENT } from "./support/users";

const NEWCOMER = { ...CLIENT, displayName: "" };
const ONBOARDING_ANSWERS = { "GET /places/at": { locality: "Madrid" }, "PATCH /me": CLIENT };

const press = async (role, name) => fireEventAsync.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text);

const fillInProfile = async () => {
  await press("button", "Continue");
  await type("Your name", "Ana");
  await press("checkbox", /I accept/);
  await press("button", "Continue");
};

test.each([true, false])("Welcome offers the phone only if the server can send text messages: %s", async (sms) => {
  await renderApp({ answers: { "GET /auth/methods": { email: true, sms } } });
  await type("E-mail address", "ana");
  await press("button", "Send me a code");

  expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  expect(screen.queryAllByRole("radio", { name: "Phone" })).toHaveLength(sms ? 1 : 0);
});

test("a newcomer goes from Welcome to the tabs, and is asked for their location only when they choose", async () => {
  const { gateways } = await renderApp({
    answers: {
      "POST /auth/request-code": "",
      "POST /auth/verify": { token: "new-token", user: NEWCOMER },
      ...ONBOARDING_ANSWERS,
    },
  });
  await type("E-mail address", "ana@example.com");
  await press("button", "Send me a code");
  expect(await screen.findByLabelText("Code")).toHaveProp("autoComplete", "one-time-code");
  await type("Code", "482 913");

  await press("radio", /I want to book/);
  await fillInProfile();
  expect(gateways.location.locate).not.toHaveBeenCalled();
  await press("button", "Use my location");

  expect(await screen.findByRole("tab", { name: "Bookings" })).toBeOnTheScreen();
  expect(gateways.location.locate).toHaveBeenCalledWith({ ask: true });
  expect(await gateways.tokenStore.read()).toBe("new-token");
});

const startOnboardingFrom = (link) =>
  renderApp({
    user: NEWCOMER,
    answers: ONBOARDING_ANSWERS,
    gateways: { links: { ...fakeGateways().links, initialUrl: async () => link } },
  });

test("a team member skips the location and reaches the invite code, even after a link that leads nowhere", async () => {
  await startOnboardingFrom("citrine://nowhere");
  await press("radio", /joining a team/);
  await fillInProfile();

  expect(await screen.findByRole("heading", { name: "Join a team" })).toBeOnTheScreen();
});

test("an invite link picks the role, and keeps its code through onboarding", async () => {
  await startOnboardingFrom("citrine://join?code=ABCD2345");
  expect(await screen.findByRole("radio", { name: /joining a team/ })).toBeChecked();
  await fillInProfile();

  expect(await screen.findByDisplayValue(/ABCD.?2345/)).toBeOnTheScreen();
});
