import assert from "node:assert/strict";
import { test } from "node:test";

import { displayPhone, normaliseEmail, normalisePhone } from "../src/contact.js";

test("a phone number is read as people type or paste it", () => {
  const ways = [
    ["ES", "+34612345678", ["612 34 56 78", "0034612345678", "(+34) 612-345-678", "34 612 34 56 78"]],
    ["FR", "+33612345678", ["06.12.34.56.78", "+33 (0)6 12 34 56 78", "612345678", "06\u202f12\u00a034 56 78"]],
    ["US", "+12125550123", ["(212) 555-0123", "1 212 555 0123"]],
    ["US", "+34612345678", ["0034612345678", "\u202a+34 612 34 56 78\u202c"]],
    [undefined, "+34612345678", ["+34612345678", "00 34 612 345 678"]],
  ];
  for (const [country, number, typings] of ways) {
    for (const typed of typings) assert.equal(normalisePhone(typed, country), number, typed);
  }
});

test("a number needs a possible length, but no known prefix", () => {
  assert.equal(normalisePhone("212 34 56 78", "ES"), "+34212345678");
  for (const typed of ["", "6123", "61234567890123", "call 612345678", "3,46123E+11"]) {
    assert.equal(normalisePhone(typed, "ES"), null, typed);
  }
  assert.equal(normalisePhone("612345678"), null);
});

test("a number is shown in its country's groups", () => {
  assert.equal(displayPhone("+33612345678"), "+33 6 12 34 56 78");
});

test("an e-mail address is trimmed and lower-cased, and is one address", () => {
  assert.equal(normaliseEmail(" Ana.O'Neil+salon@Example.com\u200b "), "ana.o'neil+salon@example.com");
  for (const typed of ["ana", "ana@", "ana@example", "a@example.com,b@example.com", "a@example.com\nBcc: b"]) {
    assert.equal(normaliseEmail(typed), null, typed);
  }
});
