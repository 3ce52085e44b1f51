import { i18nFor } from "./appWords.js";
import { expectAccessible, expectInLanguage } from "./inspections.js";
import { expect, test } from "./journey.js";
import { visitNetworkStates } from "./networkStates.js";
import { saveScreenshots, VIEWPORTS } from "./screenshots.js";

const LONG_ENDING = " de Montmorency-Villanueva y Fernández de Córdoba del Valle";
const LONGEST_NAME = 60;
const TRANSITION_MS = 250;

/**
 * A walk through some screens in one language. Under `npm test` each `look` checks the language and accessibility;
 * under `npm run screens` it takes photographs.
 */
export const tour = test.extend({
  language: ["fr", { option: true }],
  longNames: [false, { option: true }],
  album: [undefined, { option: true }],
  viewports: [VIEWPORTS, { option: true }],
  /** Whether the album also gets the loading, error and offline states of each `look` that names only a route. */
  withNetworkStates: [false, { option: true }],

  /** The app's own `t`, to find controls in any language. */
  t: ({ language }, provide) => provide(i18nFor(language).t),
  format: ({ language }, provide) => provide(i18nFor(language).format),

  /** Wraps each name that users would type, so that one album can show it at its longest. */
  named: ({ longNames }, provide) =>
    provide((name) => (longNames ? `${name}${LONG_ENDING}`.slice(0, LONGEST_NAME).trim() : name)),

  openPhone: ({ openPhone, language }, provide) =>
    provide(async (person, options) => {
      await person?.patch("/me", { locale: language });
      return openPhone(person, { locale: `${language}-ES`, ...options });
    }),

  /** `look(page, "Route" or "Route-state")`. It waits for loading to end, unless the state is "loading". */
  look: ({ album, viewports, withNetworkStates, language, t }, provide) =>
    provide(async (page, name) => {
      if (!name.endsWith("-loading"))
        await expect(page.getByRole("progressbar", { name: t("common.loading"), exact: true })).toHaveCount(0);
      if (album) {
        await saveScreenshots(page, { album, name, viewports });
        if (!withNetworkStates || name.includes("-")) return;
        return visitNetworkStates(page, t, (clonedPage, state) =>
          saveScreenshots(clonedPage, { album, name: `${name}-${state}`, viewports }),
        );
      }
      await page.waitForTimeout(TRANSITION_MS);
      await expectInLanguage(page, language, name);
      await expectAccessible(page, name);
    }),
});

export { expect };
export * from "./locators.js";
