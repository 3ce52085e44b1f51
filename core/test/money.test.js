import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { formatsFor } from "../src/format.js";
import { LOCALES } from "../src/locales.js";
import { fromCents, parseAmount, subtractAmounts, sumAmounts } from "../src/money.js";

test("an amount is read as people type it", () => {
  const ways = {
    "25.50": ["25,50", "25.5", " 25,5 € ", "€25.50", "25€50", "025,50", 25.5],
    "25.00": ["25", "25,", "$ 25", 25],
    "0.50": [",5", "0.50"],
    "0.00": ["0", 0],
    "1234.50": ["1.234,50", "1,234.50", "1 234,5", "1\u202f234,50\u00a0€", "1’234.50"],
    "1250000.00": ["1.250.000", "1 250 000"],
  };
  for (const [amount, typings] of Object.entries(ways)) {
    for (const typed of typings) assert.deepEqual(parseAmount(typed), { amount }, `${typed}`);
  }
});

test("an amount that can't be read for sure says why", () => {
  const ways = {
    ambiguous_amount: ["1,250", "1.250", "25,505"],
    invalid_amount: ["-5", "ten", "1e3", "0,125", "1,2,3", "1.234.56", "25 50", ","],
    required: ["", "  ", "€"],
  };
  for (const [problem, typings] of Object.entries(ways)) {
    for (const typed of typings) assert.deepEqual(parseAmount(typed), { problem }, typed);
  }
});

test("an amount reads back from the way any language shows it", () => {
  const readsBack = (cents, locale) => {
    const amount = fromCents(cents);
    const { money, typedAmount } = formatsFor(locale);
    assert.deepEqual([money(amount, "EUR"), typedAmount(amount)].map(parseAmount), [{ amount }, { amount }]);
  };
  fc.assert(fc.property(fc.nat(), fc.constantFrom(...LOCALES), readsBack), { seed: 25, numRuns: 500 });
});

test("sums are exact", () => {
  assert.equal(subtractAmounts(sumAmounts(["25.50", "19.99"]), "0.10"), "45.39");
  assert.equal(sumAmounts(Array(10_000).fill("0.07")), "700.00");
  assert.equal(subtractAmounts("0.10", "0.30"), "-0.20");
  assert.equal(sumAmounts([]), "0.00");
});
