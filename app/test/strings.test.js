import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { ERRORS } from "@citrine/core/errors";

import { strings } from "../src/i18n/strings";

const SOURCE = join(__dirname, "../src");
const code = readdirSync(SOURCE, { recursive: true })
  .filter((file) => /\.jsx?$/.test(file) && !file.includes("locales"))
  .map((file) => readFileSync(join(SOURCE, file), "utf8"))
  .join("\n");

const isPhrase = (value) => typeof value === "string" || ("one" in value && "other" in value);
const entriesOf = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([name, value]) =>
    isPhrase(value) ? [[prefix + name, value.other ?? value]] : entriesOf(value, `${prefix}${name}.`),
  );
const placeholdersByKey = (locale) =>
  Object.fromEntries(
    entriesOf(strings[locale]).map(([key, phrase]) => [key, [...new Set(phrase.match(/%\{\w+\}/g))].sort()]),
  );

const keys = entriesOf(strings.en).map(([key]) => key);
const AREA = `(?:${Object.keys(strings.en).join("|")})`;
const found = (pattern) => [...code.matchAll(new RegExp(pattern, "g"))].map((match) => match[1]);
const namedKeys = found(`"(${AREA}\\.[\\w.]+)"`);
// A key that is built, such as `tabs.${name}`, stands for every key that fits it.
const builtKeys = found(`\`(${AREA}\\.[\\w.]*\\$[^\`]+)\``).map(
  (template) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, "[\\w-]+")}$`),
);

test.each(["es", "fr"])("%s has the same strings as English, with the same placeholders", (locale) => {
  expect(placeholdersByKey(locale)).toEqual(placeholdersByKey("en"));
});

test("every string that the code asks for exists", () => {
  expect(namedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  expect(builtKeys.filter((pattern) => !keys.some((key) => pattern.test(key)))).toEqual([]);
});

test("every string is used", () => {
  expect(keys.filter((key) => !namedKeys.includes(key) && !builtKeys.some((pattern) => pattern.test(key)))).toEqual([]);
});

test("every error that the server can give has words", () => {
  expect(Object.keys(ERRORS).filter((name) => !keys.includes(`errors.${name}`))).toEqual([]);
});
