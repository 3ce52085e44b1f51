import { degrees, EARTH_RADIUS_KM, kmBetween, radians } from "@citrine/core/distance";

/** The box that holds a circle. Across the date line, `west` or `east` lies beyond ±180. */
export const boxAround = ({ lat, lng }, radiusKm) => {
  const arc = radiusKm / EARTH_RADIUS_KM;
  const south = Math.max(lat - degrees(arc), -90);
  const north = Math.min(lat + degrees(arc), 90);
  if (south === -90 || north === 90) return { south, north, west: -180, east: 180 };

  const spread = degrees(Math.asin(Math.min(1, Math.sin(arc) / Math.cos(radians(lat)))));
  return { south, north, west: lng - spread, east: lng + spread };
};

const median = (numbers) => numbers.toSorted((a, b) => a - b)[Math.floor(numbers.length / 2)];

/** The place nearest the median of them all, which a few wrong points do not move. */
export const middlemost = (places) => {
  const middle = { lat: median(places.map(({ lat }) => lat)), lng: median(places.map(({ lng }) => lng)) };
  return places.reduce((best, place) => (kmBetween(place, middle) < kmBetween(best, middle) ? place : best));
};
