import { readdirSync } from "node:fs";
import { join } from "node:path";
import { describe } from "node:test";
import { pathToFileURL } from "node:url";

/**
 * Runs every `*.test.js` under `directory` in this process, as one suite per file. `node --test` would start a process
 * per file, and loading the code under test costs more than most files' tests do.
 */
export const runTestFiles = async (directory) => {
  const files = readdirSync(directory, { recursive: true }).filter((file) => file.endsWith(".test.js"));
  for (const file of files.sort()) {
    // Importing a file starts its server, so each suite must end before the next is imported.
    await describe(file, () => import(pathToFileURL(join(directory, file))));
  }
};
