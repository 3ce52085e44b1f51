import assert from "node:assert/strict";
import { test } from "node:test";

import { PRODUCTION_ENTRY, runEntry } from "@citrine/dev/kit/childServer.js";

import { readSettings } from "../../src/settings.js";

const NEEDED = {
  DATABASE_URL: "postgres://citrine@127.0.0.1/citrine",
  PORT: "4000",
  PUBLIC_URL: "https://api.example.com/",
  APP_SECRET: "sixteen characters or more",
  SMTP_URL: "smtps://citrine:password@127.0.0.1",
  MAIL_FROM: "Citrine <hello@example.com>",
  MEDIA_DIR: "media",
};

test("without its settings the production entry refuses to start, and names each one", async () => {
  const { ended, output } = runEntry(PRODUCTION_ENTRY, {});
  assert.equal(await ended, 1);
  assert.deepEqual(output().match(/^\w+(?= is missing: set it to )/gm), Object.keys(NEEDED));
});

test("the optional settings have safe defaults, and an empty variable counts as unset", () => {
  const { HOST, SMS_URL, TRUST_PROXY, RATE_LIMIT_PER_MINUTE } = readSettings({ ...NEEDED, SMS_URL: "", HOST: "" });
  assert.deepEqual(
    { HOST, SMS_URL, TRUST_PROXY, RATE_LIMIT_PER_MINUTE },
    { HOST: "127.0.0.1", SMS_URL: undefined, TRUST_PROXY: "loopback", RATE_LIMIT_PER_MINUTE: 600 },
  );
});

test("the public address loses its last slash, and proxies are a count or a list", () => {
  assert.equal(readSettings(NEEDED).PUBLIC_URL, "https://api.example.com");
  assert.equal(readSettings({ ...NEEDED, TRUST_PROXY: "2" }).TRUST_PROXY, 2);
  assert.equal(readSettings({ ...NEEDED, TRUST_PROXY: "loopback, 10.0.0.0/8" }).TRUST_PROXY, "loopback, 10.0.0.0/8");
});

test("a setting that is not valid is named, and its value, which may be a secret, is not shown", () => {
  const mistakes = {
    DATABASE_URL: "mysql://citrine:hunter2@127.0.0.1/citrine",
    PORT: "70000",
    PUBLIC_URL: "citrine.example",
    APP_SECRET: "hunter2",
    SMTP_URL: "https://127.0.0.1",
    MAIL_FROM: "nobody",
    SMS_URL: "gateway.example",
    SMS_DAILY_CAP: "lots",
    TRUST_PROXY: "true",
    RATE_LIMIT_PER_MINUTE: "0",
  };
  for (const [name, value] of Object.entries(mistakes)) {
    assert.throws(
      () => readSettings({ ...NEEDED, [name]: value }),
      ({ message }) => message.startsWith(`${name} is not valid: set it to `) && !message.includes(value),
      name,
    );
  }
});
