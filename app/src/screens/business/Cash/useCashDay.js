import { useCashDayQuery } from "../../../api/cash";
import { useToday } from "../../../hooks";

/** The query for a cash day. Without `dayKey` it is today's, and turns over at the business's midnight. */
export const useCashDay = ({ businessId, timezone }, dayKey) => {
  const today = useToday(timezone);
  return useCashDayQuery({ businessId, dayKey: dayKey ?? today });
};
