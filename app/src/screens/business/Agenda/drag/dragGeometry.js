import { clashWith, standingFor } from "@citrine/core/agenda";
import { AGENDA_STEP_MIN, lengthOf } from "@citrine/core/appointments";
import { HOUR, MINUTE, toMs } from "@citrine/core/time";

import { HOUR_HEIGHT } from "../grid/geometry";

const STEP_MS = AGENDA_STEP_MIN * MINUTE;
const STEP_HEIGHT = (HOUR_HEIGHT * STEP_MS) / HOUR;

const EDGE_SIZE = 48;
const MIN_TRANSLATION = 12;
const MAX_POINTS_PER_MS = 0.5;

export const clamp = (value, min, max) => Math.max(min, Math.min(value, max));

/** Rounds a `displacement` in points to whole columns and 5-minute steps. */
export const snapDisplacement = (displacement, columnWidth) => ({
  columnDelta: Math.round(displacement.x / columnWidth),
  stepDelta: Math.round(displacement.y / STEP_HEIGHT),
});

/**
 * The auto-scroll velocity on one axis, in points per millisecond, for a pointer at `position` in the viewport.
 * It is zero unless `translation` points at that edge, so picking up a block near an edge does not scroll.
 */
export const getScrollVelocity = ({ position, translation, viewportSize }) => {
  if (Math.abs(translation) < MIN_TRANSLATION) return 0;
  const edgeDistance = translation > 0 ? viewportSize - position : position;
  if (edgeDistance >= EDGE_SIZE) return 0;
  return Math.sign(translation) * Math.min(1 - edgeDistance / EDGE_SIZE, 1) * MAX_POINTS_PER_MS;
};

/** Where a drag would land among `columns`, and its member's availability there. */
export const findDropTarget = ({ appointment, sourceIndex, sourceOrigin, columnDelta, stepDelta }, columns) => {
  // Columns that take no bookings belong to removed members, who are listed last.
  const lastIndex = columns.findLastIndex(({ bookable }) => bookable);
  const columnIndex = clamp(sourceIndex + columnDelta, 0, lastIndex);
  const { member, origin, span } = columns[columnIndex];
  const calendar = { ...member, appointments: member.appointments.filter(({ id }) => id !== appointment.id) };

  const offset = toMs(appointment.start) - sourceOrigin + stepDelta * STEP_MS;
  const visit = { ...lengthOf(appointment), start: clamp(origin + offset, span[0], span[1] - STEP_MS) };
  return {
    columnIndex,
    member,
    origin,
    start: visit.start,
    end: visit.start + visit.durationMin * MINUTE,
    isMove: member.id !== appointment.staffId || visit.start !== toMs(appointment.start),
    clash: clashWith(calendar, visit),
    standing: standingFor(calendar, appointment.timezone, visit),
  };
};
