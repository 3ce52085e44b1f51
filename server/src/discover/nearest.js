import { cellsCovering } from "./cover.js";
import { findNearest, findNearestMatching } from "./queries.js";

const RING_WIDTHS_KM = [0.4, 1.6, 6.4];

/** In a city the first ring fills the page, and the thousands of businesses beyond it are never read. */
const ringRadii = (fromKm, radiusKm) => [
  ...RING_WIDTHS_KM.map((width) => fromKm + width).filter((km) => km < radiusKm),
  radiusKm,
];

/** What businesses are sorted by. */
export const rankOf = ({ distanceKm, id }) => [distanceKm, id];

/** The `count` nearest businesses that match a search, past the rank `after`. `words` are letters and digits. */
export const findNearestBusinesses = (db, { lat, lng, radiusKm, category, words, viewerId }, { after = [], count }) => {
  const [afterKm, afterId] = after;
  const radii = ringRadii(afterKm ?? 0, radiusKm);
  const covers = radii.map((km) => cellsCovering({ lat, lng }, km).join(" "));
  const find = words.length ? findNearestMatching : findNearest;
  return find(db, {
    lat,
    lng,
    radii,
    covers,
    category,
    viewerId,
    patterns: words.map((word) => `%${word}%`),
    afterKm,
    afterId,
    count,
  });
};
