import { useEffect, useMemo } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const LONG_PRESS_MS = 350;

/** Starts a drag of `appointment` after a long press. Moving sooner fails the gesture, so the grid scrolls as usual. */
const Draggable = ({ appointment, columnIndex, handlers, children }) => {
  const { id } = appointment;

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`drag-${id}`)
        .runOnJS(true)
        .maxPointers(1)
        .activateAfterLongPress(LONG_PRESS_MS)
        .onStart((touch) => handlers.startDrag(appointment, columnIndex, touch))
        .onUpdate((touch) => handlers.moveDrag(id, touch))
        .onEnd((_event, isDropped) => handlers.endDrag(id, { isDropped })),
    [appointment, columnIndex, handlers, id],
  );

  // A change from another device can unmount the block mid-drag, and then `onEnd` is never called.
  useEffect(() => () => handlers.endDrag(id, { isDropped: false }), [handlers, id]);

  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
};

export default Draggable;
