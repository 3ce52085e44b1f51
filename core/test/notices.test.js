import assert from "node:assert/strict";
import { test } from "node:test";

import { LOCALES } from "../src/locales.js";
import { NOTICE_KINDS } from "../src/notices/kinds.js";
import { noticeStrings } from "../src/notices/strings.js";
import { wordMoment, wordNotice } from "../src/notices/wording.js";

const BOOKING = {
  kind: "team_booked",
  businessName: "Estudio Alba",
  timezone: "Europe/Madrid",
  personName: "Elena",
  staffName: "Lucía",
  visitCount: 3,
  lines: [{ name: "Corte" }, { name: "Tinte" }],
  start: "2027-06-15T08:00:00Z",
};

const placeholdersIn = (strings) => new Set(JSON.stringify(strings).match(/%\{\w+\}/g));

test("every kind of notice has a title and a body that give the same facts in each language", () => {
  for (const locale of LOCALES) {
    assert.deepEqual(Object.keys(noticeStrings[locale]).sort(), Object.keys(noticeStrings.en).sort());
    for (const kind of Object.keys(NOTICE_KINDS)) {
      const strings = noticeStrings[locale][kind];
      assert.ok(strings?.title && strings.body, `${kind} in ${locale}`);
      assert.deepEqual(placeholdersIn(strings), placeholdersIn(noticeStrings.en[kind]), `${kind} in ${locale}`);
    }
  }
});

test("every booking change is worded in full, with the business's time", () => {
  const kinds = Object.keys(NOTICE_KINDS).filter((kind) => NOTICE_KINDS[kind].type === "booking_change");
  for (const locale of LOCALES) {
    for (const kind of kinds) {
      const { title, body } = wordNotice(locale, { ...BOOKING, kind });
      assert.doesNotMatch(`${title} ${body}`, /%\{|\[missing|undefined/);
      assert.match(body, /15.*10:00/);
    }
  }
});

test("Spanish says “a la” for one o’clock alone", () => {
  const at = (time) => wordMoment("es", `2027-06-15T${time}Z`, "UTC").replace("martes 15 de junio ", "");
  assert.deepEqual(["00:30", "01:30", "13:00"].map(at), ["a las 00:30", "a la 01:30", "a las 13:00"]);
});

test("a name stays as typed, even one that looks like a placeholder", () => {
  const { body } = wordNotice("en", { ...BOOKING, personName: "%{staff} $& {{when}}" });
  assert.equal(body, "%{staff} $& {{when}}: Corte + Tinte with Lucía, Tuesday 15 June at 10:00.");
});

test("someone who left, or has no name, is described in the reader's language", () => {
  assert.match(wordNotice("fr", { ...BOOKING, personDeleted: true }).body, /^Utilisateur supprimé/);
  assert.match(wordNotice("es", { ...BOOKING, personName: "" }).body, /^Cliente de paso/);
});
