import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";

import { createCrashReports } from "../../src/gateways/crashReports";

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("@react-native-firebase/crashlytics", () => ({ getCrashlytics: jest.fn(), recordError: jest.fn() }));

const sentFor = (error) => {
  createCrashReports().record(error);
  return recordError.mock.lastCall[1];
};

const crashlyticsHandler = jest.fn();

beforeEach(() => {
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  getCrashlytics.mockImplementation(() => ErrorUtils.setGlobalHandler(crashlyticsHandler));
  Constants.expoConfig.extra.hasFirebase = true;
});

test("Crashlytics starts with the app, so that it sees uncaught errors", () => {
  createCrashReports();
  expect(getCrashlytics).toHaveBeenCalledTimes(1);
});

test("sends an error's message and stack, and nothing attached to it", () => {
  const error = Object.assign(new Error("Request failed with status code 500"), { config: { data: "Ana" } });
  const sent = sentFor(error);
  expect([sent.message, sent.stack, sent.config]).toEqual([error.message, error.stack, undefined]);
});

test.each([
  "ana@example.com",
  "+34 612 34 56 78",
  "06.12.34.56.78",
  "?lat=40.4&lng=-3.7",
  "40.41678",
  "Bearer x1-Y",
  "3f2b8c1e-9a4d-4e6f-b7c8-0d1e2f3a4b5c",
  '{"name":"Ana García"}',
  '"Ana García"',
])("%s is removed from a report", (personal) => {
  const { message, stack } = sentFor(new Error(`Refused ${personal} twice`));
  expect(message).toBe("Refused [removed] twice");
  expect(stack).not.toContain(personal);
});

test("a file name with spaces is removed from a report", () => {
  const error = new Error("Cannot read 'file:///cache/Clients of Ana García.csv' twice");
  expect(sentFor(error).message).toBe("Cannot read '[removed]' twice");
});

test("an error serialised by RTK Query keeps its message and stack", () => {
  const { message, stack } = new TypeError("Cannot read property 'name' of undefined");
  expect(sentFor({ message, stack })).toMatchObject({ message, stack });
});

test("an uncaught error reaches Crashlytics redacted and still fatal", () => {
  createCrashReports();
  ErrorUtils.reportFatalError(new Error("No user ana@example.com"));
  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error("No user [removed]"), true);
});

test("an unhandled rejection is recorded, redacted", () => {
  createCrashReports();
  const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(0, new Error("No user ana@example.com"));
  expect(recordError.mock.lastCall[1].message).toBe("No user [removed]");
});

test("a thrown record is reported by its type alone", () => {
  expect(sentFor({ message: "Ana García" }).message).toBe("A value of type object was thrown.");
});

test("a build without Firebase never calls it", () => {
  Constants.expoConfig.extra.hasFirebase = false;
  createCrashReports().record(new Error("Broken"));
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test.each([
  ["start", getCrashlytics],
  ["record", recordError],
])("the app carries on when Crashlytics fails to %s", (_step, call) => {
  call.mockImplementationOnce(() => {
    throw new Error("No Firebase app");
  });
  expect(() => createCrashReports().record(new Error("Broken"))).not.toThrow();
  expect(call).toHaveBeenCalled();
});
