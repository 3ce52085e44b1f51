import { MINUTE, spanOfDates, toIso, toMs } from "@citrine/core/time";

import { findDropTarget, getScrollVelocity, snapDisplacement } from "../src/screens/business/Agenda/drag/dragGeometry";
import { APPOINTMENT, MEMBER } from "./support/agenda";

const SPAN = spanOfDates(APPOINTMENT.timezone, "2027-06-15");

const buildColumn = (id, bookable = true) => ({
  member: { ...MEMBER, id, appointments: [APPOINTMENT] },
  span: SPAN,
  origin: SPAN[0],
  bookable,
});

const findTarget = (deltas, columns = [buildColumn(MEMBER.id)]) =>
  findDropTarget(
    { appointment: APPOINTMENT, sourceIndex: 0, sourceOrigin: SPAN[0], columnDelta: 0, stepDelta: 0, ...deltas },
    columns,
  );

test("a displacement snaps to the nearest column and 5-minute step", () => {
  expect(snapDisplacement({ x: 140, y: -21 }, 100)).toEqual({ columnDelta: 1, stepDelta: -3 });
});

test("an appointment does not clash with its own previous time", () => {
  expect(findTarget({ stepDelta: 1 })).toMatchObject({ start: toMs(APPOINTMENT.start) + 5 * MINUTE, standing: "free" });
});

test("a drag above the grid stops at midnight", () => {
  expect(toIso(findTarget({ stepDelta: -500 }).start)).toBe(toIso(SPAN[0]));
});

test("a removed member's column takes no drop", () => {
  const columns = [buildColumn(MEMBER.id), buildColumn("removed-member", false)];
  expect(findTarget({ columnDelta: 1 }, columns)).toMatchObject({ columnIndex: 0, isMove: false });
});

test.each([
  ["toward the far edge", { position: 590, translation: 200 }, 1],
  ["past the near edge", { position: -20, translation: -200 }, -1],
  ["in the middle", { position: 300, translation: 200 }, 0],
  ["that has only been picked up at an edge", { position: 590, translation: 2 }, 0],
  ["away from the edge where it began", { position: 570, translation: -20 }, 0],
])("auto-scroll direction of a drag %s", (_name, pointer, expectedSign) => {
  expect(Math.sign(getScrollVelocity({ ...pointer, viewportSize: 600 }))).toBe(expectedSign);
});
