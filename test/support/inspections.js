import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { strings } from "./appWords.js";

const SERIOUS = ["serious", "critical"];
const UNFINISHED = /\[missing|%\{|\bundefined\b|\bNaN\b|Invalid date/;
const ENGLISH_DATE = /\b((Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day|Tue|Wed|Thu|Fri|Sat|Sun|June?|July?)\b/;

const phrasesOf = (tree) => (typeof tree === "string" ? [tree] : Object.values(tree).flatMap(phrasesOf));

const textsOn = (page) =>
  page
    .locator("body *:not(script, style, noscript)")
    .evaluateAll((elements) =>
      elements.flatMap((element) =>
        [element.ariaLabel, element.childElementCount === 0 && element.textContent].filter(Boolean),
      ),
    );

/** Nothing on the page is left in English or unfinished, labels for screen readers included. */
export const expectInLanguage = async (page, language, name) => {
  const own = new Set(phrasesOf(strings[language]));
  const english = new Set(phrasesOf(strings.en).filter((phrase) => !own.has(phrase)));
  const strays = (await textsOn(page)).filter(
    (text) => english.has(text) || UNFINISHED.test(text) || ENGLISH_DATE.test(text),
  );
  expect.soft(strays, `untranslated on ${name}`).toEqual([]);
};

export const expectAccessible = async (page, name) => {
  // Legacy mode scans in the page itself rather than opening another.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    .analyze();
  const serious = violations
    .filter(({ impact }) => SERIOUS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
  expect.soft(serious, `accessibility of ${name}`).toEqual([]);
};
