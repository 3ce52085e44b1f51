import { useEffect, useMemo, useRef, useState } from "react";

import { useGateways } from "../../../../hooks";
import { offsetOf } from "../grid/geometry";
import { findDropTarget } from "./dragGeometry";
import { startDragSession } from "./startDragSession";

/**
 * The drag state of a grid: the current `drag`, its drop `target`, and the `handlers` for `Draggable`.
 * `grid` is `{columns, columnWidth, viewportSize, contentSize, getScrollOffset, scrollTo, onDrop}`.
 * The state lasts until the promise of `onDrop(appointment, target)` settles.
 */
export const useAppointmentDrag = (grid) => {
  const { haptics } = useGateways();
  const [drag, setDrag] = useState(null);
  const dragRef = useRef(null);
  const sessionRef = useRef(null);

  // `handlers` read the grid through a ref so that their identity is stable and memoized columns do not re-render.
  const gridRef = useRef(grid);
  useEffect(() => {
    gridRef.current = grid;
  });

  const handlers = useMemo(() => {
    const updateDrag = (nextDrag) => {
      dragRef.current = nextDrag;
      setDrag(nextDrag);
      if (nextDrag) haptics.tap();
    };

    // A second finger can hold another block. Only the first one is dragged.
    const isDragging = (appointmentId) =>
      sessionRef.current !== null && dragRef.current.appointment.id === appointmentId;

    const startDrag = (appointment, columnIndex, touch) => {
      if (dragRef.current) return;
      const { columns, columnWidth, viewportSize, contentSize, getScrollOffset, scrollTo } = gridRef.current;
      const source = { appointment, sourceIndex: columnIndex, sourceOrigin: columns[columnIndex].origin };
      sessionRef.current = startDragSession({
        touch,
        blockPosition: { x: columnIndex * columnWidth, y: offsetOf(appointment.start, source.sourceOrigin) },
        scrollOffset: getScrollOffset(),
        viewportSize,
        contentSize,
        columnWidth,
        scrollTo,
        onSnap: (snapped) => updateDrag({ ...source, ...snapped }),
      });
      updateDrag({ ...source, columnDelta: 0, stepDelta: 0 });
    };

    const moveDrag = (appointmentId, touch) => {
      if (isDragging(appointmentId)) sessionRef.current.movePointer(touch);
    };

    const endDrag = async (appointmentId, { isDropped }) => {
      if (!isDragging(appointmentId)) return;
      sessionRef.current.stopScrolling();
      sessionRef.current = null;
      const { columns, onDrop } = gridRef.current;
      const target = findDropTarget(dragRef.current, columns);
      if (isDropped && target.isMove) await onDrop(dragRef.current.appointment, target);
      updateDrag(null);
    };

    return { startDrag, moveDrag, endDrag };
  }, [haptics]);

  return { drag, target: drag && findDropTarget(drag, grid.columns), handlers };
};
