import { RADIUS_KM } from "@citrine/core/limits";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";

import { usePositionQuery } from "../../../api/discover";
import { usePlaceAtQuery } from "../../../api/places";
import { useToday, useUser } from "../../../hooks";

export const RADII_KM = [RADIUS_KM.least, 2, 5, RADIUS_KM.usual, 25, RADIUS_KM.most];

/** Where to search: around a chosen place, else around the device, else around the user's home. */
export const useSearchArea = () => {
  const { homePoint, homeLabel } = useUser();
  const position = usePositionQuery();
  const [{ place, radiusKm }, setChoice] = useState({ radiusKm: RADIUS_KM.usual });

  const usual = position.data ? { point: position.data } : { point: homePoint, name: homeLabel };
  const isLocating = !place && position.isLoading;
  const { point, name } = isLocating ? {} : (place ?? usual);
  const { currentData: surroundings } = usePlaceAtQuery(point ?? skipToken);

  return {
    point,
    radiusKm,
    isLocating,
    name: name || surroundings?.locality,
    today: useToday(surroundings?.timezone ?? "UTC"),
    /** Takes `{radiusKm}` or `{place}`, where a null place is wherever the device is now. */
    change: (changes) => {
      if (changes.place === null) position.refetch();
      setChoice((choice) => ({ ...choice, ...changes }));
    },
  };
};
