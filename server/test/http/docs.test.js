import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { routes } from "../../src/features.js";

const page = readFileSync(new URL("../../../docs/api.md", import.meta.url), "utf8");
const documented = [...page.matchAll(/^\| `([A-Z]+ \/[^`]*)`/gm)].map(([, route]) => route);
const declared = routes.map(({ name }) => name);

test("docs/api.md has one row for each route, and no other", () => {
  assert.deepEqual(documented.toSorted(), declared.toSorted());
});
