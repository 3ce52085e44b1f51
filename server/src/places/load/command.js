import { readFile } from "node:fs/promises";
import { resolve } from "node:path";

import { withCommandDatabase } from "../../db/commandDatabase.js";
import { transact } from "../../db/transact.js";
import { geoNamesPostcodes } from "./geoNamesPostcodes.js";
import { replacePostcodes } from "./replacePostcodes.js";

// npm runs scripts in the project's root, and puts the directory that it was called from in INIT_CWD.
const runCommand = async (files, { INIT_CWD = "." }) => {
  if (files.length !== 1) throw new Error("Name one file: npm run postcodes -- DE.txt");
  const places = geoNamesPostcodes(await readFile(resolve(INIT_CWD, files[0]), "utf8"));
  if (!places.length) throw new Error("The file holds no postcode with a position.");

  const countries = await withCommandDatabase((db) => transact({ db }, (context) => replacePostcodes(context, places)));
  console.log(`Postcodes loaded for ${countries.join(", ")}: ${places.length}`);
};

runCommand(process.argv.slice(2), process.env).catch((error) => {
  console.error(`No postcodes were loaded. ${error.message || error.code}`);
  process.exitCode = 1;
});
