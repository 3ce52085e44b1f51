import ngeohash from "ngeohash";

import { boxAround } from "../places/geometry.js";

const MOST_CELLS = 32;
// Keeps a point that is exactly on the circle, or on a cell's edge, inside the cover.
const MARGIN_KM = 0.001;

// Finest first. A home's geohash has six characters, so a longer cell would miss it.
const GRIDS = [6, 5, 4, 3, 2, 1].map((length) => ({
  length,
  rows: 2 ** Math.floor(length * 2.5),
  columns: 2 ** Math.ceil(length * 2.5),
}));

const blockOn = (grid, { south, north, west, east }) => {
  const rowOf = (lat) => Math.min(Math.floor(((lat + 90) / 180) * grid.rows), grid.rows - 1);
  const columnOf = (lng) => Math.floor(((lng + 180) / 360) * grid.columns);
  const [bottom, left] = [rowOf(south), columnOf(west)];
  const width = Math.min(columnOf(east) - left + 1, grid.columns);
  return { grid, bottom, left, width, count: width * (rowOf(north) - bottom + 1) };
};

/** A few geohash cells that together hold the whole circle. */
export const cellsCovering = (centre, radiusKm) => {
  const box = boxAround(centre, radiusKm + MARGIN_KM);
  const blocks = GRIDS.map((grid) => blockOn(grid, box));
  const { grid, bottom, left, width, count } = blocks.find((block) => block.count <= MOST_CELLS);

  return Array.from({ length: count }, (_cell, index) => {
    const row = bottom + Math.floor(index / width);
    const column = (left + (index % width) + grid.columns) % grid.columns;
    const lat = ((row + 0.5) / grid.rows) * 180 - 90;
    const lng = ((column + 0.5) / grid.columns) * 360 - 180;
    return ngeohash.encode(lat, lng, grid.length);
  });
};
