import { dateIn } from "@citrine/core/time";

import { useI18n, useWorkplace } from "../../../hooks";

/** Words when something was written on a day's page: its time, with the date too if that was on another day. */
export const useTimeOnDay = (dayKey) => {
  const { format } = useI18n();
  const { timezone } = useWorkplace();
  return (instant) => (dateIn(timezone, instant) === dayKey ? format.time : format.moment)(instant, timezone);
};
