export const EARTH_RADIUS_KM = 6371.0088;

export const radians = (angle) => (angle * Math.PI) / 180;
export const degrees = (angle) => (angle * 180) / Math.PI;

const haversine = (angle) => Math.sin(radians(angle) / 2) ** 2;

/** As the crow flies. */
export const kmBetween = (from, to) => {
  const narrowing = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat));
  const share = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, share)));
};
