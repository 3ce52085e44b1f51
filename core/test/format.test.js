import assert from "node:assert/strict";
import { test } from "node:test";

import { formatsFor, getInitials } from "../src/format.js";

process.env.TZ = "America/Mexico_City";

const formatInEachLanguage = (name, ...values) =>
  ["en", "es", "fr"].map((locale) => {
    const formatValue = formatsFor(locale)[name];
    return formatValue(...values).replace(/\s/g, " ");
  });

test("a Madrid booking read in Mexico City keeps Madrid's date and time", () => {
  const start = "2027-06-15T05:00:00Z";
  assert.equal(new Date(start).getDate(), 14);
  assert.deepEqual(formatInEachLanguage("day", start, "Europe/Madrid"), [
    "Tuesday 15 June",
    "martes 15 de junio",
    "mardi 15 juin",
  ]);
  assert.deepEqual(formatInEachLanguage("time", start, "Europe/Madrid"), ["07:00", "07:00", "07:00"]);
});

test("a date stays the same date in any zone, written as each language does", () => {
  assert.deepEqual(formatInEachLanguage("fullDate", "2027-08-01"), [
    "1 August 2027",
    "1 de agosto de 2027",
    "1er août 2027",
  ]);
  assert.deepEqual(formatInEachLanguage("month", "2027-08-01"), ["August 2027", "agosto de 2027", "août 2027"]);
  assert.deepEqual(formatInEachLanguage("weekdayName", 0), ["Sunday", "domingo", "dimanche"]);
});

test("money and numbers follow the language", () => {
  assert.deepEqual(formatInEachLanguage("money", "45.39", "EUR"), ["€45.39", "45,39 €", "45,39 €"]);
  assert.deepEqual(formatInEachLanguage("money", "12345.00", "EUR"), ["€12,345.00", "12.345,00 €", "12 345,00 €"]);
  assert.deepEqual(formatInEachLanguage("number", 2.96), ["3", "3", "3"]);
  assert.deepEqual(formatInEachLanguage("typedAmount", "25.50"), ["25.50", "25,50", "25,50"]);
});

test("an age is never in the future, even on a phone whose clock is behind", () => {
  const now = "2027-06-15T12:00:00Z";
  assert.deepEqual(formatInEachLanguage("ago", "2027-06-15T09:00:00Z", now), [
    "3 hours ago",
    "hace 3 horas",
    "il y a 3 heures",
  ]);
  assert.equal(formatsFor("en").ago("2027-06-15T12:10:00Z", now), "a few seconds ago");
});

test("initials come from the first and last words that have a letter", () => {
  assert.equal(getInitials("✂️ Rizo y «luz»"), "RL");
});
