import { date as dateField } from "@citrine/core/schemas/fields";
import { BOOKING_HORIZON_DAYS } from "@citrine/core/slots";
import { addDays } from "@citrine/core/time";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useDispatch } from "react-redux";

import { useAvailabilityQuery, useSlotsQuery } from "../../../api/slots";
import { useToday } from "../../../hooks";
import { watchSlots } from "../../../store/followEvents";

export const hasSlots = ({ slotCount }) => slotCount > 0;

/** The queries for the bookable `days` and for the `slots` on `date`, both kept up to date as others book. */
export const useFreeTimes = (search, timezone, preferredDate) => {
  const dispatch = useDispatch();
  const { businessId } = search;
  const from = useToday(timezone);
  const to = addDays(from, BOOKING_HORIZON_DAYS);
  const [date, setDate] = useState(preferredDate);
  // A link can carry any text as its date.
  const isBookable = dateField.safeParse(date).success && date >= from && date <= to;

  const days = useAvailabilityQuery({ ...search, from, to, withFirstSlots: true });
  const slots = useSlotsQuery({ ...search, date }, { skip: !isBookable });
  // Kept as state, so that the day does not change under the thumb when its last time is taken.
  if (!isBookable && days.currentData) setDate(days.currentData.items.find(hasSlots)?.date ?? from);

  useFocusEffect(
    useCallback(() => {
      dispatch(watchSlots(businessId));
      return () => dispatch(watchSlots(null));
    }, [businessId, dispatch]),
  );

  // The first free date's slots come with the days, so that the screen need not wait for a second round of requests.
  const firstSlots = days.isSuccess && !days.isFetching ? days.currentData?.firstSlots : undefined;
  const currentData = slots.currentData ?? (firstSlots?.date === date ? firstSlots : undefined);

  return { days, slots: { ...slots, currentData }, date: isBookable ? date : from, setDate };
};
