import { subtractSpans } from "@citrine/core/hours";
import { HOUR, MINUTE, toMs } from "@citrine/core/time";

// Where things go on the grid. Height is elapsed time from `origin`, the instant at the top of a column, so a day on
// which the clocks change is an hour shorter or taller and nothing on it overlaps.

export const HOUR_HEIGHT = 96;
export const RULER_WIDTH = 46;

/** A narrower column draws its appointments in compact form. */
export const MIN_DETAILED_COLUMN_WIDTH = 94;

const CELL = 30 * MINUTE;

export const offsetOf = (instant, origin) => ((toMs(instant) - origin) / HOUR) * HOUR_HEIGHT;

export const frameOf = ([start, end], origin) => ({ top: offsetOf(start, origin), height: offsetOf(end, start) });

/** Columns share the width. When they don't all fit, the last on screen is cut in half to show that there are more. */
export const getColumnWidth = (gridWidth, columnCount, minWidth = MIN_DETAILED_COLUMN_WIDTH) => {
  const availableWidth = gridWidth - RULER_WIDTH;
  const maxCount = availableWidth / minWidth;
  return availableWidth / (columnCount <= maxCount ? Math.max(columnCount, 1) : Math.floor(maxCount - 0.5) + 0.5);
};

const stepsThrough = ([from, to], step) =>
  Array.from({ length: Math.ceil((to - from) / step) }, (_unused, index) => from + index * step);

export const hoursOf = (span) => stepsThrough(span, HOUR);

/** What can be tapped: each half hour of a span, less what is taken, so a cell begins where a visit ends. */
export const freeCells = (span, taken) =>
  subtractSpans(
    stepsThrough(span, CELL).map((start) => [start, start + CELL]),
    taken,
  );

/** The [first, last) of equal parts to draw: those on screen at a scroll `offset`, and `spare` more on each side. */
export const partsNear = ({ offset, screenSize, partSize, spare }) => [
  Math.max(Math.floor(offset / partSize) - spare, 0),
  Math.ceil((offset + screenSize) / partSize) + spare,
];

/** The stretch of a span between two of its hours, counted from its top. */
export const sliceOfSpan = ([from, to], firstHour, lastHour) => [
  from + firstHour * HOUR,
  Math.min(from + lastHour * HOUR, to),
];
