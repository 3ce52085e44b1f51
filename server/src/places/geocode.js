import { invalid } from "../http/problem.js";
import { hasDigit, postcodeKeysIn, withLostZero, withoutNumbers, wordsOf } from "./keys.js";
import { findPostcodes, hasPostcodes } from "./queries.js";
import { liesInAny, townsNamed } from "./townsNamed.js";
import { describes } from "./wording.js";

// District, town, region and country.
const MOST_TOWN_PARTS = 4;

const partsOf = (address) => address.split(/[,;(]| [-–·] /).map(wordsOf);

/** The parts that follow the street, which is often named after some other town: "Calle de Toledo 12". */
const townPartsOf = (address) => {
  const [street, ...rest] = partsOf(address);
  const lastNumber = street.findLastIndex(hasDigit);
  const afterStreet = lastNumber === 0 ? [] : street.slice(lastNumber + 1);
  return [afterStreet, ...rest.map(withoutNumbers)].filter((words) => words.length).slice(-MOST_TOWN_PARTS);
};

const townsIn = async (db, { address, country }) => {
  const parts = townPartsOf(address);
  const withWhatFollows = parts.map((_part, index) => parts.slice(index).flat());
  for (const words of [...withWhatFollows, ...parts.slice(0, -1).reverse()]) {
    const towns = (await townsNamed(db, words, country)).filter((town) => town.country === country);
    if (towns.length) return towns;
  }
  return [];
};

/** Of the towns that share a code, the one that the address names, or else the largest. */
const likeliest = (places, address) =>
  places.find((place) => townPartsOf(address).some((words) => describes(words, place))) ?? places[0];

/** The postcode or town that an address names, if any. */
export const placeInAddress = async (db, { address, country }) => {
  const [street] = partsOf(address);
  const isHouseNumber = (place) => place.key === street[0] && !describes(withoutNumbers(street), place);
  const keys = partsOf(address).flatMap(postcodeKeysIn).reverse();
  const towns = await townsIn(db, { address, country });
  const postcodes = (await findPostcodes(db, { keys, country })).filter(
    (place) => !isHouseNumber(place) && (!towns.length || liesInAny(towns, place)),
  );
  return likeliest(postcodes, address) ?? towns[0];
};

/** Where a business starts when it has no pin: at its postcode, or else at what its address names. */
export const geocode = async (db, { postcode, address, country }) => {
  if (postcode) {
    const keys = postcodeKeysIn(wordsOf(postcode));
    const places = await findPostcodes(db, { keys: [...keys, ...withLostZero(keys.slice(0, 1))], country });
    if (places.length) return likeliest(places, address);
    if ((await hasPostcodes(db, { country })).exists) throw invalid({ postcode: "unknown_place" });
  }
  const place = await placeInAddress(db, { address, country });
  if (!place) throw invalid({ address: "unknown_place" });
  return place;
};
