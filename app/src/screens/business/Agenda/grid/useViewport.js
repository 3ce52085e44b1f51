import { useState } from "react";
import { Animated } from "react-native";

import { HOUR_HEIGHT, partsNear } from "./geometry";

// Every mounted block slows the first render and each tab switch, so few are mounted until the grid is scrolled.
const INITIAL_OVERSCAN = { columns: 0, hours: 1 };
const SCROLLING_OVERSCAN = { columns: 2, hours: 3 };
const REDRAW_EVERY = 100;

const coarse = (offset) => Math.round(offset / REDRAW_EVERY) * REDRAW_EVERY;

// A scroll that ends after its screen was covered can report no size and no offset.
const isOnShow = ({ layoutMeasurement }) => layoutMeasurement.width > 0;

const createScrollTracker = (setX, setY, widenOverscan) => {
  const scrollX = new Animated.Value(0);
  const offset = { x: 0, y: 0 };
  const listener = ({ nativeEvent }) => {
    if (!isOnShow(nativeEvent)) return scrollX.setValue(offset.x);
    offset.x = nativeEvent.contentOffset.x;
    setX(coarse(offset.x));
    widenOverscan();
  };
  return {
    widenOverscan,
    getScrollOffset: () => ({ ...offset }),
    followAcross: { transform: [{ translateX: Animated.multiply(scrollX, -1) }] },
    onScrollAcross: Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
      useNativeDriver: true,
      listener,
    }),
    onScrollDown: ({ nativeEvent }) => {
      if (!isOnShow(nativeEvent)) return;
      offset.y = nativeEvent.contentOffset.y;
      setY(coarse(offset.y));
    },
  };
};

/** Tracks both scroll offsets, and returns the index ranges of the `columns` and `hours` near the viewport. */
export const useViewport = ({ width, height }, columnWidth) => {
  const [x, setX] = useState(0);
  const [y, setY] = useState(0);
  const [overscan, setOverscan] = useState(INITIAL_OVERSCAN);
  const [tracker] = useState(() => createScrollTracker(setX, setY, () => setOverscan(SCROLLING_OVERSCAN)));

  return {
    ...tracker,
    columns: partsNear({ offset: x, screenSize: width, partSize: columnWidth, spare: overscan.columns }),
    hours: partsNear({ offset: y, screenSize: height, partSize: HOUR_HEIGHT, spare: overscan.hours }),
  };
};
