import * as Location from "expo-location";

import { location } from "../../src/gateways/location";

jest.mock("expo-location");

const IN_MADRID = { coords: { latitude: 40.42, longitude: -3.7, altitude: 657 } };
const MADRID = { point: { lat: 40.42, lng: -3.7 } };

beforeEach(() => {
  jest.useFakeTimers();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(IN_MADRID);
});

test("asks for permission, then gives the point", async () => {
  expect(await location.locate({ ask: true })).toEqual(MADRID);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("shows no prompt of any kind unless told to ask", async () => {
  expect(await location.locate({ ask: false })).toEqual(MADRID);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test("a recent position spares the wait for a new one", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(IN_MADRID);
  expect(await location.locate({ ask: true })).toEqual(MADRID);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("a refusal is reported as denied", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await location.locate({ ask: true })).toEqual({ problem: "denied" });
});

test("location switched off is reported as unavailable", async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));
  expect(await location.locate({ ask: true })).toEqual({ problem: "unavailable" });
});

test("gives up on a position that never comes", async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const answer = location.locate({ ask: true });
  await jest.runAllTimersAsync();
  expect(await answer).toEqual({ problem: "unavailable" });
});
