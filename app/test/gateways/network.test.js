import NetInfo from "@react-native-community/netinfo";

import { createNetwork } from "../../src/gateways/network";

test("reachability is checked against our own server alone", async () => {
  createNetwork("https://api.citrine.test");
  const [settings] = NetInfo.configure.mock.lastCall;
  expect(settings).toMatchObject({ reachabilityUrl: "https://api.citrine.test/health", useNativeReachability: false });
  expect(await settings.reachabilityTest({ status: 200 })).toBe(true);
  expect(await settings.reachabilityTest({ status: 502 })).toBe(false);
});

test.each([
  ["online when the server answers", true, true, true],
  ["online while the first check runs", null, null, true],
  ["offline on Wi-Fi that leads nowhere", true, false, false],
  ["offline with no connection", false, null, false],
])("the phone is %s", (_case, isConnected, isInternetReachable, expected) => {
  const [handler, unsubscribe] = [jest.fn(), jest.fn()];
  NetInfo.addEventListener.mockReturnValue(unsubscribe);
  expect(createNetwork("https://api.citrine.test").onChange(handler)).toBe(unsubscribe);

  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({ isConnected, isInternetReachable });
  expect(handler).toHaveBeenCalledWith(expected);
});
