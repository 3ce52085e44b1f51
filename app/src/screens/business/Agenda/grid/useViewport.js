import { useState } from "react";
import { Animated } from "react-native";

import { HOUR_HEIGHT, partsNear } from "./geometry";

const SPARE_COLUMNS = 2;
const SPARE_HOURS = 3;
const REDRAW_EVERY = 100;

const coarse = (offset) => Math.round(offset / REDRAW_EVERY) * REDRAW_EVERY;

// A scroll that ends after its screen was covered can report no size and no offset.
const isOnShow = ({ layoutMeasurement }) => layoutMeasurement.width > 0;

const trackAcross = (onMove) => {
  const scrollX = new Animated.Value(0);
  let lastX = 0;
  const listener = ({ nativeEvent }) => {
    if (!isOnShow(nativeEvent)) return scrollX.setValue(lastX);
    lastX = nativeEvent.contentOffset.x;
    onMove(coarse(lastX));
  };
  return {
    followAcross: { transform: [{ translateX: Animated.multiply(scrollX, -1) }] },
    onScrollAcross: Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
      useNativeDriver: true,
      listener,
    }),
  };
};

/** Follows both scrolls, and says which `columns` and `hours` are near the screen. */
export const useViewport = ({ width, height }, columnWidth) => {
  const [x, setX] = useState(0);
  const [y, setY] = useState(0);
  const [across] = useState(() => trackAcross(setX));

  return {
    ...across,
    onScrollDown: ({ nativeEvent }) => isOnShow(nativeEvent) && setY(coarse(nativeEvent.contentOffset.y)),
    columns: partsNear({ offset: x, screenSize: width, partSize: columnWidth, spare: SPARE_COLUMNS }),
    hours: partsNear({ offset: y, screenSize: height, partSize: HOUR_HEIGHT, spare: SPARE_HOURS }),
  };
};
