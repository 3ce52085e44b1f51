import { id } from "@citrine/core/schemas/fields";
import * as z from "zod";

import { presentBusiness, whereabouts } from "../businesses/presentBusiness.js";
import { fold } from "../db/fold.js";
import { pageOf, readCursor } from "../http/paging.js";
import { cellsCovering } from "./cover.js";
import { findNearest, findNearestMatching } from "./queries.js";

const RING_WIDTHS_KM = [0.4, 1.6, 6.4];
const CURSOR = z.tuple([z.number().min(0), id]);

/** In a city the first ring fills the page, and the thousands of businesses beyond it are never read. */
const ringRadii = (fromKm, radiusKm) => [
  ...RING_WIDTHS_KM.map((width) => fromKm + width).filter((km) => km < radiusKm),
  radiusKm,
];

const patternsFor = (text) =>
  (fold(text).match(/[^\s,-]+/g) ?? []).map((word) => `%${word.replace(/[\\%_]/g, "\\$&")}%`);

/** A home has its coarse point here for everyone, so that its pin and its distance agree. */
const presentCard = (context, row) => ({
  ...presentBusiness(context, row),
  ...whereabouts(row, false),
  distanceKm: Math.round(row.distanceKm * 1000) / 1000,
});

export const searchNearby = async (context, { lat, lng, radiusKm, category, q = "", cursor, limit }) => {
  const [afterKm, afterId] = readCursor(cursor, CURSOR) ?? [];
  const radii = ringRadii(afterKm ?? 0, radiusKm);
  const covers = radii.map((km) => cellsCovering({ lat, lng }, km).join(" "));
  const patterns = patternsFor(q);

  const find = patterns.length ? findNearestMatching : findNearest;
  const rows = await find(context.db, {
    lat,
    lng,
    radii,
    covers,
    category,
    patterns,
    afterKm,
    afterId,
    count: limit + 1,
  });
  return pageOf(rows, { limit, keyOf: (row) => [row.distanceKm, row.id], present: (row) => presentCard(context, row) });
};
