import { getCalendars, getLocales } from "expo-localization";

import { device } from "../../src/gateways/device";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test("gives the phone's languages in order, its country and its time zone", () => {
  getLocales.mockReturnValue([
    { languageCode: "ca", regionCode: "ES" },
    { languageCode: "fr", regionCode: "FR" },
  ]);
  getCalendars.mockReturnValue([{ timeZone: "Europe/Madrid" }]);
  expect([device.languages(), device.country(), device.timezone()]).toEqual([["ca", "fr"], "ES", "Europe/Madrid"]);
});

test("copes with a phone that knows none of them", () => {
  getLocales.mockReturnValue([{ languageCode: null, regionCode: null }]);
  getCalendars.mockReturnValue([{ timeZone: null }]);
  expect([device.languages(), device.country(), device.timezone()]).toEqual([[], null, "UTC"]);
});

test("Latin American Spanish names no country", () => {
  getLocales.mockReturnValue([{ languageCode: "es", regionCode: "419" }]);
  expect(device.country()).toBeNull();
});
