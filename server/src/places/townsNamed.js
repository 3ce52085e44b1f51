import { kmBetween } from "@citrine/core/distance";

import { townKey } from "./keys.js";
import { findTowns } from "./queries.js";
import { describes } from "./wording.js";

const TOWN_REACH_KM = 40;

/** The towns whose whole name starts the words, where any other words say which one: "Portland, Maine". */
export const townsNamed = async (db, words, country) => {
  const keys = words.map((_word, index) => townKey(words.slice(0, index + 1)));
  const towns = keys.length ? await findTowns(db, { keys, country }) : [];
  return towns.filter((town) => describes(words.slice(keys.indexOf(town.key) + 1), town));
};

export const liesInAny = (towns, place) => towns.some((town) => kmBetween(town, place) < TOWN_REACH_KM);
