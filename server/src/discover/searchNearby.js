import { LIMITS } from "@citrine/core/limits";
import { id } from "@citrine/core/schemas/fields";
import { toIso } from "@citrine/core/time";
import * as z from "zod";

import { presentBusiness, whereabouts } from "../businesses/presentBusiness.js";
import { cursorAt, pageOf, readCursor } from "../http/paging.js";
import { wordsOf } from "../places/keys.js";
import { thoseFreeOn, withFreeTimes } from "./freeTimes.js";
import { withMatchedServices } from "./matchServices.js";
import { findNearestBusinesses, rankOf } from "./nearest.js";

const CURSOR = z.tuple([z.number().min(0), id]);
const SPARE_BUSINESS_COUNT = 5;

const presentService = ({ isOffered, ...service }) => service;

/** A home has its coarse point here for everyone, so that its pin and its distance agree. */
const presentCard = (context, row) =>
  Object.assign(presentBusiness(context, row), whereabouts(row, false), {
    distanceKm: Math.round(row.distanceKm * 1000) / 1000,
    matchedService: row.matchedService ? presentService(row.matchedService) : null,
    nextFreeAt: row.nextFreeAt ? toIso(row.nextFreeAt) : null,
  });

const pageOfRows = (rows, limit) => pageOf(rows, { limit, keyOf: rankOf, present: (row) => row });

const nearestPage = async (context, { after, limit, ...search }) => {
  const { items, nextCursor } = pageOfRows(
    await findNearestBusinesses(context.db, search, { after, count: limit + 1 }),
    limit,
  );
  const matched = await withMatchedServices(context.db, items, search.words);
  return { items: await withFreeTimes(context, matched), nextCursor };
};

// Most businesses are free, so the first batch has few calendars to spare.
const listBatchSizes = (limit) => {
  const firstSize = limit + SPARE_BUSINESS_COUNT;
  return [firstSize, limit, LIMITS.calendarsPerSearch - firstSize - limit];
};

/** Where few are free, the page comes back short, and its cursor goes on from the last business that was tried. */
const freePage = async (context, { after: pageStart, limit, freeOn, ...search }) => {
  const free = [];
  let after = pageStart;
  for (const count of listBatchSizes(limit)) {
    const tried = await findNearestBusinesses(context.db, search, { after, count });
    free.push(...(await thoseFreeOn(context, await withMatchedServices(context.db, tried, search.words), freeOn)));
    if (free.length > limit || tried.length < count) return pageOfRows(free, limit);
    after = rankOf(tried.at(-1));
  }
  return { items: free, nextCursor: cursorAt(after) };
};

export const searchNearby = async (context, { q = "", cursor, ...filters }) => {
  const search = { ...filters, viewerId: context.user?.id, words: wordsOf(q), after: readCursor(cursor, CURSOR) };
  const { items, nextCursor } = await (search.freeOn ? freePage : nearestPage)(context, search);
  return { items: items.map((row) => presentCard(context, row)), nextCursor };
};
