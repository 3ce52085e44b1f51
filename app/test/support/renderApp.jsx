import { renderAsync } from "@testing-library/react-native";

import App from "../../src/App";
import { fakeGateways } from "./fakeGateways";
import { fakeServer } from "./fakeServer";

const NO_NOTIFICATIONS = {
  "GET /me/reminders": { items: [] },
  "GET /notifications/unread": { count: 0, countBySide: {}, latestAt: null },
};

/**
 * Renders the whole app on fake timers that start at `now`, signed in as `user` or else as a guest.
 * `answers` go to fakeServer, and `gateways` replace some of fakeGateways.
 */
export const renderApp = async ({ user, now, answers, gateways: replaced } = {}) => {
  jest.useFakeTimers({ now });
  const requests = fakeServer({ "GET /me": user, ...NO_NOTIFICATIONS, ...answers });
  const gateways = { ...fakeGateways(user), ...replaced };
  await renderAsync(<App gateways={gateways} />);
  return { gateways, requests };
};
