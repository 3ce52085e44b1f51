// A phone refuses things that a browser lets pass, such as text outside <Text>.
import { fireEventAsync, screen } from "@testing-library/react-native";

import { renderApp } from "./support/renderApp";
import { CLIENT, OWNER } from "./support/users";

test.each([
  ["a client", CLIENT],
  ["an owner", OWNER],
])("every tab of %s opens without a crash", async (_who, user) => {
  const { gateways } = await renderApp({ user });

  for (const tab of await screen.findAllByRole("tab")) {
    await fireEventAsync.press(tab);
    expect(tab).toBeSelected();
  }
  expect(gateways.crashReports.record).not.toHaveBeenCalled();
});
