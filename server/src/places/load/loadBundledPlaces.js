import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";

import { hasTowns } from "../queries.js";

const LOADER = join(import.meta.dirname, "bundledLoader.js");

/** Fills the tables if they are empty. That takes some 400 MB, so a process of its own does it. */
export const loadBundledPlaces = async (pool, log) => {
  if ((await hasTowns(pool)).exists) return;

  log.info("loading towns and postcodes");
  const env = { ...process.env, DATABASE_URL: pool.options.connectionString };
  await promisify(execFile)(process.execPath, [LOADER], { env });
};
