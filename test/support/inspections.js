import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { expect } from "@playwright/test";

import { strings } from "./appWords.js";

const AXE_SOURCE = readFileSync(createRequire(import.meta.url).resolve("axe-core/axe.min.js"), "utf8");
const AXE_OPTIONS = { runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"], resultTypes: ["violations"] };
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

// Loading axe costs more than a scan, so each document loads it once.
const findViolations = async (page) => {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE_SOURCE);
  return page.evaluate(async (options) => (await window.axe.run(options)).violations, AXE_OPTIONS);
};

export const expectAccessible = async (page, name) => {
  const violations = await findViolations(page);
  const serious = violations
    .filter(({ impact }) => SERIOUS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
  expect.soft(serious, `accessibility of ${name}`).toEqual([]);
};
