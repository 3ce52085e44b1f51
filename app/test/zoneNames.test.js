import { i18nFor } from "../src/i18n/i18n";

test.each([
  ["es", "America/Havana", "La Habana"],
  ["es", "America/Los_Angeles", "Los Ángeles"],
  ["fr", "Pacific/Easter", "Île de Pâques"],
  ["fr", "America/St_Barthelemy", "Saint-Barthélemy"],
  ["en", "America/Argentina/Cordoba", "Córdoba"],
  ["en", "America/North_Dakota/Center", "Center, North Dakota"],
])("in %s, the zone %s is named %s", (locale, timezone, expected) => {
  expect(i18nFor(locale).format.zoneName(timezone)).toBe(expected);
});

test("a zone without a translation is named after the city in its identifier", () => {
  expect(i18nFor("es").format.zoneName("America/Argentina/Buenos_Aires")).toBe("Buenos Aires");
});
