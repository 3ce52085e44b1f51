import { degrees, EARTH_RADIUS_KM } from "@citrine/core/distance";
import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import ngeohash from "ngeohash";

let areasMade = 0;

/** A client in an empty part of the world, so that a test's searches find only what that test opens. */
export const newArea = async (server) => {
  areasMade += 1;
  const centre = { lat: 40, lng: 2 * areasMade };
  const north = (km) => ({ ...centre, lat: centre.lat + degrees(km / EARTH_RADIUS_KM) });
  const client = await signUp(server);
  const pathFor = (query) => `/businesses?${new URLSearchParams({ ...centre, ...query })}`;
  const search = (query) => client.get(pathFor(query));

  return {
    centre,
    north,
    client,
    pathFor,
    search,
    open: (name, { km = 1, business, ...options } = {}) =>
      openSalon(server, { ...options, business: { name, point: north(km), timezone: "Europe/Madrid", ...business } }),
    card: async (query) => (await search(query)).items[0],
    names: async (query) => (await search(query)).items.map(({ name }) => name),
    /** The cards of each page. */
    pages: async (query) => {
      const pages = [await search(query)];
      while (pages.at(-1).nextCursor) pages.push(await search({ ...query, cursor: pages.at(-1).nextCursor }));
      return pages.map(({ items }) => items);
    },
  };
};

/** Copies a business, without its team, to each point: far quicker than opening hundreds. */
export const copyBusinessTo = async (server, business, points) => {
  const places = points.map(({ lat, lng }) => ({ lat, lng, geohash: ngeohash.encode(lat, lng) }));
  const { rows } = await server.db.query(
    `INSERT INTO businesses (
      owner_id, name, category, address, country, phone, timezone, currency, search_text, created_at,
      exact_point, lat, lng, geohash
    )
    SELECT owner_id, name, category, address, country, phone, timezone, currency, search_text, created_at,
      jsonb_build_object('lat', place.lat, 'lng', place.lng), place.lat, place.lng, place.geohash
    FROM businesses, json_to_recordset($2) AS place (lat float8, lng float8, geohash text)
    WHERE id = $1
    RETURNING id, lat, lng`,
    [business.id, JSON.stringify(places)],
  );
  return rows;
};
