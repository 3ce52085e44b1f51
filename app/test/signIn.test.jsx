import { fireEventAsync, screen } from "@testing-library/react-native";

import { renderApp } from "./support/renderApp";
import { CLIENT } from "./support/users";

const press = async (role, name) => fireEventAsync.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text);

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
      "POST /auth/verify": { token: "new-token", user: { ...CLIENT, displayName: "" } },
      "GET /places/at": { locality: "Madrid" },
      "PATCH /me": CLIENT,
    },
  });
  await type("E-mail address", "ana@example.com");
  await press("button", "Send me a code");
  expect(await screen.findByLabelText("Code")).toHaveProp("autoComplete", "one-time-code");
  await type("Code", "482 913");

  await press("radio", /I want to book/);
  await press("button", "Continue");
  await type("Your name", "Ana");
  await press("checkbox", /I accept/);
  await press("button", "Continue");
  expect(gateways.location.locate).not.toHaveBeenCalled();
  await press("button", "Use my location");

  expect(await screen.findByRole("tab", { name: "Bookings" })).toBeOnTheScreen();
  expect(gateways.location.locate).toHaveBeenCalledWith({ ask: true });
  expect(await gateways.tokenStore.read()).toBe("new-token");
});
