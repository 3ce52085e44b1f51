import { createPool } from "../../db/pool.js";
import { transact } from "../../db/transact.js";
import { createLog } from "../../log.js";
import { analysePlaces, hasTowns, insertPostcodes, insertTowns, lockPlaces } from "../queries.js";
import { france } from "./france.js";
import { readTowns } from "./readTowns.js";
import { insertRows, postcodeRows, townRows } from "./rows.js";
import { spain } from "./spain.js";
import { unitedStates } from "./unitedStates.js";

const load = async ({ db }) => {
  await lockPlaces(db);
  if ((await hasTowns(db)).exists) return;

  const towns = readTowns();
  const postcodes = [spain, france, unitedStates].flatMap((source) => {
    const own = towns.filter(({ country }) => source.countries.includes(country));
    for (const town of own) Object.assign(town, source.regionOf(town));
    return source.postcodes(own.sort((a, b) => b.population - a.population));
  });
  await insertRows(db, insertTowns, townRows(towns));
  await insertRows(db, insertPostcodes, postcodeRows(postcodes));
  await analysePlaces(db);
};

const pool = createPool(process.env.DATABASE_URL, createLog("silent"), { idleTransactionTimeoutMs: 0 });
await transact({ db: pool }, load).finally(() => pool.end());
