import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { pages } from "@citrine/server/features";
import { expect, test } from "@playwright/test";

const ROUTE_DIRECTORY = join(import.meta.dirname, "../../app/src/navigation/screens");
const NON_HTML_PATH = /^\/\.well-known\/|\/photos\//;

/** The first capture group of every match of `pattern` in the files of `directory`. */
const findMatches = (directory, pattern) =>
  readdirSync(directory).flatMap((fileName) =>
    [...readFileSync(join(directory, fileName), "utf8").matchAll(pattern)].map((match) => match[1]),
  );

const findUnvisited = (names) => {
  const visitedNames = findMatches(import.meta.dirname, /await look\(\w+, "([\w-]+)"\)/g);
  return names.filter((name) => !visitedNames.includes(name));
};

/** "/admin/reports/:reportId" is "Web-admin-reports". */
const getWebPageName = ({ path }) => `Web${path.replace(/\/:\w+/g, "").replaceAll("/", "-")}`;

test("acceptance 12: a tour visits every route of the app", () => {
  const routeNames = findMatches(ROUTE_DIRECTORY, /default as (\w+)/g);

  expect(routeNames).toContain("Welcome");
  expect(findUnvisited(routeNames)).toEqual([]);
});

test("a tour visits every web page of the server", () => {
  const htmlPages = pages.filter(({ method, path }) => method === "get" && !NON_HTML_PATH.test(path));

  expect(findUnvisited(htmlPages.map(getWebPageName))).toEqual([]);
});
