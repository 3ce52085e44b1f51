import { analysePlaces, deletePostcodes, insertPostcodes, lockPlaces } from "../queries.js";
import { insertRows, postcodeRows } from "./rows.js";

/** Replaces all postcodes of the places' countries, and gives those countries. Call it in a transaction. */
export const replacePostcodes = async ({ db }, places) => {
  const countries = [...new Set(places.map(({ country }) => country))];
  await lockPlaces(db);
  await deletePostcodes(db, { countries });
  await insertRows(db, insertPostcodes, postcodeRows(places));
  await analysePlaces(db);
  return countries;
};
