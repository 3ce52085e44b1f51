import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { toIso } from "../src/time.js";

test("toIso agrees with Date.prototype.toISOString", () => {
  const property = fc.property(fc.date({ noInvalidDate: true }), (date) => {
    assert.equal(toIso(date), date.toISOString());
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
