import { useCashDayQuery } from "../../../api/cash";
import { useToday, useWorkplace } from "../../../hooks";

/** The query for a cash day. Without `dayKey` it is today's, and turns over at the business's midnight. */
export const useCashDay = (dayKey) => {
  const { businessId, timezone } = useWorkplace();
  const today = useToday(timezone);
  return useCashDayQuery({ businessId, dayKey: dayKey ?? today });
};
