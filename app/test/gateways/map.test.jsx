import { act, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";

import MapPin from "../../src/components/atoms/MapPin/MapPin";
import { createMap } from "../../src/gateways/map";
import { camera } from "../support/mockMaps";

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("react-native-maps", () => require("../support/mockMaps"));

// At 60° north, a degree of longitude is half as long as one of latitude.
const CENTER = { lat: 60, lng: 10 };
const PINS = [
  { id: "alba", point: { lat: 60.01, lng: 10.02 }, icon: "cut", label: "Estudio Alba" },
  { id: "norte", point: { lat: 60.03, lng: 10.04 }, icon: "cut", label: "Barbería Norte" },
];

const { View } = createMap();
const onError = jest.fn();
const mapWith = (props) => <View center={CENTER} pins={PINS} onError={onError} {...props} />;
const emit = (...event) => fireEvent(screen.getByTestId("map"), ...event);
const at = (latitude, longitude) => ({ nativeEvent: { coordinate: { latitude, longitude } } });
const waitAMinute = () => act(() => jest.advanceTimersByTimeAsync(60_000));

beforeEach(() => jest.useFakeTimers());

test("Android has a map only with a key, and iOS always", () => {
  Constants.expoConfig.extra.hasMapsKey = false;
  expect(createMap().isAvailable).toBe(Platform.OS === "ios");
  Constants.expoConfig.extra.hasMapsKey = true;
  expect(createMap().isAvailable).toBe(true);
});

test("shows labelled pins, marks the chosen one and reports a press", async () => {
  const onPressPin = jest.fn();
  await renderAsync(mapWith({ selectedId: "norte", onPressPin }));
  expect(screen.UNSAFE_getAllByType(MapPin).map(({ props }) => props.selected)).toEqual([false, true]);

  const alba = screen.getByLabelText("Estudio Alba");
  expect(alba.props).toMatchObject({ coordinate: { latitude: 60.01, longitude: 10.02 }, draggable: false });
  fireEvent.press(alba);
  expect(onPressPin).toHaveBeenCalledWith("alba");
});

test("draws the radius, fits it, and moves only when the centre or radius changes", async () => {
  await renderAsync(mapWith({ radiusKm: 10 }));
  expect(screen.getByTestId("circle").props).toMatchObject({ center: { latitude: 60, longitude: 10 }, radius: 10_000 });
  expect(screen.getByTestId("map").props.initialRegion).toMatchObject({
    latitudeDelta: expect.closeTo(0.2),
    longitudeDelta: expect.closeTo(0.4),
  });
  emit("mapReady");
  camera.animateToRegion.mockClear();

  await screen.rerenderAsync(mapWith({ radiusKm: 10, center: { ...CENTER }, selectedId: "alba" }));
  expect(camera.animateToRegion).not.toHaveBeenCalled();

  await screen.rerenderAsync(mapWith({ radiusKm: 50, center: { lat: 40, lng: -3 } }));
  expect(camera.animateToRegion.mock.calls).toMatchObject([
    [{ latitude: 40, longitude: -3, latitudeDelta: expect.closeTo(0.99) }],
  ]);
});

test("a point is picked by tapping or dragging, and the zoom is kept", async () => {
  const onPickPoint = jest.fn();
  await renderAsync(mapWith({ onPickPoint }));
  emit("mapReady");
  expect(screen.queryByTestId("circle")).toBeNull();
  expect(screen.getByLabelText("Estudio Alba")).toHaveProp("draggable", true);

  emit("press", at(1, 2));
  emit("poiClick", at(3, 4));
  fireEvent(screen.getByLabelText("Estudio Alba"), "dragEnd", at(5, 6));
  expect(onPickPoint.mock.calls.flat()).toEqual([
    { lat: 1, lng: 2 },
    { lat: 3, lng: 4 },
    { lat: 5, lng: 6 },
  ]);

  await screen.rerenderAsync(mapWith({ onPickPoint, center: { lat: 5, lng: 6 } }));
  expect(camera.animateCamera).toHaveBeenLastCalledWith({ center: { latitude: 5, longitude: 6 } });
  expect(camera.animateToRegion).not.toHaveBeenCalled();
});

test("a map that stays blank reports an error", async () => {
  await renderAsync(mapWith());
  if (Platform.OS === "android") emit("mapReady");
  await waitAMinute();
  expect(onError).toHaveBeenCalledTimes(1);
});

test("a map that loads reports none", async () => {
  await renderAsync(mapWith());
  emit("mapReady");
  if (Platform.OS === "android") emit("mapLoaded");
  await waitAMinute();
  expect(onError).not.toHaveBeenCalled();
});
