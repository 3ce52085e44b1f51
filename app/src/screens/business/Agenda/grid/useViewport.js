import { useMemo, useState } from "react";
import { Animated } from "react-native";

import { HOUR_HEIGHT, partsNear } from "./geometry";

const SPARE_COLUMNS = 2;
const SPARE_HOURS = 3;

/** Follows both scrolls, and says which `columns` and `hours` are near the screen. It renders once per part passed. */
export const useViewport = ({ width, height }, columnWidth) => {
  const [scrollX] = useState(() => new Animated.Value(0));
  const [columnsPast, setColumnsPast] = useState(0);
  const [hoursPast, setHoursPast] = useState(0);

  const across = useMemo(
    () => ({
      followAcross: { transform: [{ translateX: Animated.multiply(scrollX, -1) }] },
      onScrollAcross: Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }) => setColumnsPast(Math.floor(nativeEvent.contentOffset.x / columnWidth)),
      }),
    }),
    [scrollX, columnWidth],
  );

  return {
    ...across,
    onScrollDown: ({ nativeEvent }) => setHoursPast(Math.floor(nativeEvent.contentOffset.y / HOUR_HEIGHT)),
    columns: partsNear({ scrolledPast: columnsPast, partSize: columnWidth, screenSize: width, spare: SPARE_COLUMNS }),
    hours: partsNear({ scrolledPast: hoursPast, partSize: HOUR_HEIGHT, screenSize: height, spare: SPARE_HOURS }),
  };
};
