import { keyOfPostcode } from "../keys.js";

const BATCH_ROWS = 2000;

export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

const row = (key, place) => ({
  key,
  postcode: place.postcode,
  name: place.name,
  country: place.country,
  region: place.region,
  region_code: place.regionCode,
  population: place.population ?? 0,
  lat: place.lat,
  lng: place.lng,
  is_district: place.isDistrict,
  is_alias: place.keys && key !== place.keys[0],
});

export const townRows = (towns) => towns.flatMap((town) => town.keys.map((key) => row(key, town)));

export const postcodeRows = (places) => places.map((place) => row(keyOfPostcode(place.postcode), place));

/** In key order, the index builds fast and small, and a prefix's rows share pages. */
export const insertRows = async (db, insert, rows) => {
  const sorted = rows.toSorted((a, b) => (a.key < b.key ? -1 : Number(a.key !== b.key)));
  let previousBatch;
  for (let start = 0; start < sorted.length; start += BATCH_ROWS) {
    // Each batch is prepared while the database takes the one before.
    const json = JSON.stringify(sorted.slice(start, start + BATCH_ROWS));
    await previousBatch;
    previousBatch = insert(db, { json });
  }
  await previousBatch;
};
