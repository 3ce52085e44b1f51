import { clamp, getScrollVelocity, snapDisplacement } from "./dragGeometry";

const AXES = ["x", "y"];

/**
 * Tracks one drag and scrolls the grid while the pointer is near an edge. Positions and sizes are `{x, y}` in points:
 * `blockPosition` is in the content, and `touch` (the gesture event) and `scrollOffset` are from the start of the drag.
 * `onSnap` is called whenever the drag reaches another column or 5-minute step.
 */
export const startDragSession = ({
  touch,
  blockPosition,
  scrollOffset,
  viewportSize,
  contentSize,
  columnWidth,
  scrollTo,
  onSnap,
}) => {
  const offset = { ...scrollOffset };
  let translation = { x: 0, y: 0 };
  let snapped = { columnDelta: 0, stepDelta: 0 };
  let previousFrameTime;

  const updateSnap = () => {
    const getDisplacement = (axis) => translation[axis] + offset[axis] - scrollOffset[axis];
    const next = snapDisplacement({ x: getDisplacement("x"), y: getDisplacement("y") }, columnWidth);
    if (next.columnDelta === snapped.columnDelta && next.stepDelta === snapped.stepDelta) return;
    snapped = next;
    onSnap(snapped);
  };

  const scrollAxis = (axis, elapsedMs) => {
    const velocity = getScrollVelocity({
      position: blockPosition[axis] + touch[axis] - scrollOffset[axis] + translation[axis],
      translation: translation[axis],
      viewportSize: viewportSize[axis],
    });
    if (velocity === 0) return;
    offset[axis] = clamp(offset[axis] + velocity * elapsedMs, 0, contentSize[axis] - viewportSize[axis]);
    scrollTo(axis, offset[axis]);
  };

  const handleFrame = (frameTime) => {
    AXES.forEach((axis) => scrollAxis(axis, frameTime - (previousFrameTime ?? frameTime)));
    previousFrameTime = frameTime;
    updateSnap();
    frameId = requestAnimationFrame(handleFrame);
  };
  let frameId = requestAnimationFrame(handleFrame);

  return {
    // Window coordinates, because auto-scrolling moves the block under the pointer.
    movePointer: ({ absoluteX, absoluteY }) => {
      translation = { x: absoluteX - touch.absoluteX, y: absoluteY - touch.absoluteY };
      updateSnap();
    },
    stopScrolling: () => cancelAnimationFrame(frameId),
  };
};
