import assert from "node:assert/strict";
import { readdirSync } from "node:fs";

const folder = new URL("rows/", import.meta.url);
const files = await Promise.all(readdirSync(folder).map((name) => import(new URL(name, folder))));

export const rows = files.flatMap((file) => file.rows);

/** Sends a row's request as one of the scene's people. */
export const call = (scene, who, route, { query, body, ...given } = {}) => {
  const [method, pattern] = route.split(" ");
  const valueOf = (_match, name) =>
    given[name] ?? scene.ids[name] ?? assert.fail(`${route} needs a value for :${name}`);
  const path = `${pattern.replace(/:(\w+)/g, valueOf)}?${new URLSearchParams(query)}`;
  return scene[who].attempt[method.toLowerCase()](path, body);
};
