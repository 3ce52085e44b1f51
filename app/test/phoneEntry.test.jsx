import "../index";

import { renderAsync, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import * as SecureStore from "expo-secure-store";
import * as SplashScreen from "expo-splash-screen";

import App from "../src/App";
import { storage } from "../src/gateways/storage";
import { fakeGateways } from "./support/fakeGateways";
import { fakeServer } from "./support/fakeServer";
import { CLIENT } from "./support/users";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => {
  process.env.CITRINE_API_URL = "https://api.citrine.test/";
  return { expoConfig: require("../app.config")({ projectRoot: process.cwd() }) };
});
jest.mock("expo-notifications", () => require("./support/mockNotifications"));
jest.mock("expo-secure-store");
jest.mock("expo-splash-screen");
jest.mock("react-native-maps", () => require("./support/mockMaps"));

const [PhoneApp] = registerRootComponent.mock.lastCall;

beforeEach(() => jest.useFakeTimers());

test("the phone entry opens a saved session on the home tabs, and calls the server that it was built for", async () => {
  SecureStore.getItemAsync.mockResolvedValue("saved-token");
  await storage.write("session", { user: CLIENT });
  const requests = fakeServer({ "GET /me": CLIENT });
  await renderAsync(<PhoneApp />);

  expect(await screen.findByRole("tab", { name: "Bookings" })).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
  expect(requests.mock.lastCall).toMatchObject([
    { baseURL: "https://api.citrine.test", headers: { Authorization: "Bearer saved-token" } },
  ]);
});

test("the fakes that other tests use have the same members as the phone's gateways", () => {
  const membersOf = ({ WebSocket, ...gateways }) =>
    Object.entries(gateways)
      .flatMap(([name, gateway]) => Object.keys(gateway).map((member) => `${name}.${member}`))
      .sort();
  const { type, props } = PhoneApp();

  expect(type).toBe(App);
  expect(membersOf(fakeGateways())).toEqual(membersOf(props.gateways));
});
