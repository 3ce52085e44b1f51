import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { LOCALES } from "@citrine/core/locales";
import { LEGAL_PATHS } from "@citrine/core/paths";
import { createWebClient, reportBusiness, signInModerator } from "@citrine/dev/kit/moderation.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { webStrings } from "../../src/web/strings/index.js";
import { serverForTests } from "../support/server.js";

const FINGERPRINT = Array(32).fill("AB").join(":");
const server = await serverForTests({
  settings: {
    OPERATOR_NAME: "Ruiz & Hijas",
    OPERATOR_ADDRESS: "Gran Vía 1, Madrid",
    PLAY_STORE_URL: "https://store.example/citrine",
    IOS_APP_ID: "ABCDE12345.com.example.citrine",
    ANDROID_PACKAGE: "com.example.citrine",
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  },
});

const getPage = (path, headers) => createWebClient(server).get(path, headers);
const getLanguage = ({ html }) => /<html lang="(\w+)"/.exec(html)[1];

test("a business page shows its name, address and services, and links to the app", async () => {
  const { business } = await openSalon(server);
  const { html } = await getPage(`/b/${business.id}`);
  for (const expected of [
    "Estudio Alba",
    "Calle del Pez 12",
    "Cut and finish",
    "€25.00",
    `citrine://b/${business.id}`,
    "https://store.example/citrine",
  ]) {
    assert.ok(html.includes(expected), expected);
  }
});

test("a business page omits a home address", async () => {
  const { owner, path, business } = await openSalon(server);
  await owner.patch(path, { hideAddress: true });
  const { html } = await getPage(`/b/${business.id}`, { authorization: `Bearer ${owner.token}` });
  assert.match(html, /Estudio Alba/);
  assert.doesNotMatch(html, /Calle del Pez/);
});

test("a business page omits archived services", async () => {
  const { owner, service, business } = await openSalon(server);
  await owner.patch(`/services/${service.id}`, { active: false });
  assert.match((await getPage(`/b/${business.id}`)).html, /No services are listed yet/);
});

test("a suspended business has no page or poster", async () => {
  const { business } = await openSalon(server);
  await reportBusiness(await signUp(server), business);
  await (await signInModerator(server)).decide(business, "actioned");
  assert.equal((await getPage(`/b/${business.id}`)).status, 404);
  assert.equal((await getPage(`/poster/${business.id}`)).status, 404);
});

test("a business whose owner deleted their account has no page", async () => {
  const { owner, business } = await openSalon(server);
  await owner.delete("/me");
  assert.equal((await getPage(`/b/${business.id}`)).status, 404);
});

test("a business page escapes names and captions", async () => {
  const name = `"></title><marquee>`;
  const salon = await openSalon(server, { business: { name }, service: { name } });
  await publish(salon, { caption: name });
  const { html } = await getPage(`/b/${salon.business.id}?${new URLSearchParams({ from: name })}`);
  assert.match(html, /&lt;marquee&gt;/);
  assert.doesNotMatch(html, /<marquee/);
});

test("a broken link gets an HTML error page", async () => {
  for (const [id, expectedStatus] of [
    [randomUUID(), 404],
    ["nonsense", 404],
    ["%E0", 400],
  ]) {
    const response = await getPage(`/b/${id}?lang=es`);
    assert.deepEqual([response.status, getLanguage(response)], [expectedStatus, "es"]);
  }
});

test("each legal page names the operator in each language", async () => {
  for (const path of Object.values(LEGAL_PATHS)) {
    for (const locale of LOCALES) {
      const { html } = await getPage(`${path}?lang=${locale}`);
      assert.match(html, /Ruiz &amp; Hijas.*Gran Vía 1.*mailto:hello@citrine\.example"/s);
      assert.doesNotMatch(html, /\[missing|%\{|undefined/);
    }
  }
});

test("the language follows Accept-Language and defaults to English", async () => {
  for (const [header, expected] of Object.entries({
    "fr-CA,en;q=0.5": "fr",
    "de,es;q=0.8": "es",
    de: "en",
    "*": "en",
  })) {
    assert.equal(getLanguage(await getPage("/terms", { "accept-language": header })), expected, header);
  }
});

test("a chosen language is remembered on the next page", async () => {
  const client = createWebClient(server);
  await client.get("/terms?lang=fr");
  assert.equal(getLanguage(await client.get("/privacy", { "accept-language": "es" })), "fr");
});

test("all languages have the same keys and placeholders", () => {
  const getShape = (value) =>
    typeof value === "string"
      ? new Set(value.match(/%\{\w+\}/g))
      : Object.fromEntries(Object.entries(value).map(([key, child]) => [key, getShape(child)]));
  for (const locale of ["es", "fr"]) assert.deepEqual(getShape(webStrings[locale]), getShape(webStrings.en));
});

test("the iOS association file claims only business links", async () => {
  const { applinks } = JSON.parse((await getPage("/.well-known/apple-app-site-association")).html);
  assert.deepEqual(applinks.details, [{ appIDs: ["ABCDE12345.com.example.citrine"], components: [{ "/": "/b/*" }] }]);
});

test("the Android association file names the package and its certificate", async () => {
  const [{ target }] = JSON.parse((await getPage("/.well-known/assetlinks.json")).html);
  assert.deepEqual(target, {
    namespace: "android_app",
    package_name: "com.example.citrine",
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});
