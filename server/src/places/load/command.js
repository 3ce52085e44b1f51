import { readFile } from "node:fs/promises";
import { resolve } from "node:path";

import { migrate } from "../../db/migrate.js";
import { createPool } from "../../db/pool.js";
import { transact } from "../../db/transact.js";
import { createLog } from "../../log.js";
import { geoNamesPostcodes } from "./geoNamesPostcodes.js";
import { replacePostcodes } from "./replacePostcodes.js";

// npm runs scripts in the project's root, and puts the folder that it was called from in INIT_CWD.
const run = async (files, { DATABASE_URL, INIT_CWD = "." }) => {
  if (files.length !== 1) throw new Error("Name one file: npm run postcodes -- DE.txt");
  if (!DATABASE_URL) throw new Error("Set DATABASE_URL to the address of the server's database.");
  const places = geoNamesPostcodes(await readFile(resolve(INIT_CWD, files[0]), "utf8"));
  if (!places.length) throw new Error("The file holds no postcode with a position.");

  const log = createLog("warn");
  const db = createPool(DATABASE_URL, log);
  try {
    await migrate(db, log);
    const countries = await transact({ db }, (context) => replacePostcodes(context, places));
    console.log(`Postcodes loaded for ${countries.join(", ")}: ${places.length}`);
  } finally {
    await db.end();
  }
};

run(process.argv.slice(2), process.env).catch((error) => {
  console.error(`No postcodes were loaded. ${error.message || error.code}`);
  process.exitCode = 1;
});
