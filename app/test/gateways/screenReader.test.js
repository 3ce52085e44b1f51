import { AccessibilityInfo } from "react-native";

import { screenReader } from "../../src/gateways/screenReader";

test.each([true, false])("isEnabled resolves to %s when the system reports it", async (expected) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(expected);

  expect(await screenReader.isEnabled()).toBe(expected);
});

test("onChange subscribes its handler to screenReaderChanged", () => {
  const handler = jest.fn();

  screenReader.onChange(handler);

  expect(AccessibilityInfo.addEventListener).toHaveBeenCalledWith("screenReaderChanged", handler);
});

test("unsubscribing removes the subscription", () => {
  const subscription = { remove: jest.fn() };
  AccessibilityInfo.addEventListener.mockReturnValue(subscription);
  const unsubscribe = screenReader.onChange(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
