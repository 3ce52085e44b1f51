import * as z from "zod";

import { pageOf, readCursor } from "../http/paging.js";
import { hasDigit, postcodeKeysIn, townKey, withLostZero, withoutNumbers, wordsOf } from "./keys.js";
import { findLocale, findPostcodesLike, findTownsStartingWith } from "./queries.js";
import { liesInAny, townsNamed } from "./townsNamed.js";
import { describes, presentPlace } from "./wording.js";

const matchTowns = async (db, { q, country }) => {
  const words = wordsOf(q);
  if (!words.length) return [];
  const started = await findTownsStartingWith(db, { prefix: townKey(words), country });
  if (started.length) return started;
  const named = await townsNamed(db, words, country);
  // What follows a comma may be a region that the data lacks.
  return named.length ? named : townsNamed(db, wordsOf(q.split(",")[0]), country);
};

/** A town typed beside a code says which country's code is meant, or that ours is another's: "10115 Berlin". */
const matchPostcodes = async (db, { q, country }) => {
  const words = wordsOf(q);
  const keys = postcodeKeysIn(words);
  const guesses = withLostZero([words.find(hasDigit)]);
  const postcodes = await findPostcodesLike(db, { keys, guesses, prefix: words.join(""), country });

  const townWords = withoutNumbers(words);
  if (!townWords.length) return postcodes;
  const described = postcodes.filter((place) => describes(townWords, place));
  if (described.length) return described;

  const towns = await townsNamed(db, townWords, country);
  const inTown = postcodes.filter((place) => liesInAny(towns, place));
  return inTown.length ? inTown : [...towns, ...postcodes];
};

export const searchPlaces = async ({ db, user }, { cursor, limit, ...search }) => {
  const skipped = readCursor(cursor, z.int().min(0)) ?? 0;
  const match = wordsOf(search.q).some(hasDigit) ? matchPostcodes : matchTowns;
  const [matches, { locale }] = await Promise.all([match(db, search), findLocale(db, { userId: user.id })]);
  const places = matches.map((place) => presentPlace(place, locale));
  const distinct = places.filter((place, index) => places.findIndex(({ label }) => label === place.label) === index);
  return pageOf(distinct.slice(skipped), { limit, keyOf: () => skipped + limit, present: (place) => place });
};
