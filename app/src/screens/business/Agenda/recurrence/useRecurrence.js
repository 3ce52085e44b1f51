import { useState } from "react";

import { useSeriesPreviewQuery } from "../../../../api/series";

const DEFAULT_VISIT_COUNT = 6;

// Working hours repeat weekly, so a repeat outside them matches the first visit, which the owner chose.
const isSelectedByDefault = ({ conflict }) => conflict === null || conflict === "outside_hours";

/**
 * The owner's choices for a series, and its `repeats` as previewed by the server.
 * `source` is the preview's `{appointmentId}` or new booking, and is undefined while that booking is incomplete.
 * An `intervalWeeks` of 0 means that the booking does not repeat.
 */
export const useRecurrence = (source, initialIntervalWeeks = 0) => {
  const [intervalWeeks, setIntervalWeeks] = useState(initialIntervalWeeks);
  const [visitCount, setVisitCount] = useState(DEFAULT_VISIT_COUNT);
  const [selectionByDate, setSelectionByDate] = useState({});

  const isActive = intervalWeeks > 0 && source !== undefined;
  const query = useSeriesPreviewQuery({ ...source, intervalWeeks, visitCount }, { skip: !isActive });
  const repeats = (query.currentData?.items ?? []).map((repeat) => ({
    ...repeat,
    isSelected: repeat.conflict !== "overlap" && (selectionByDate[repeat.date] ?? isSelectedByDefault(repeat)),
  }));
  const skipDates = repeats.filter(({ isSelected }) => !isSelected).map(({ date }) => date);

  return {
    values: { intervalWeeks, visitCount, skipDates },
    isActive,
    query,
    repeats,
    selectedCount: repeats.length - skipDates.length,
    setIntervalWeeks,
    setVisitCount,
    toggleRepeat: ({ date, isSelected }) => setSelectionByDate({ ...selectionByDate, [date]: !isSelected }),
  };
};
