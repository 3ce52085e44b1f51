import { addDays } from "@citrine/core/time";

import { useAgendaQuery } from "../api/agenda";
import { useBookingsInfiniteQuery } from "../api/appointments";
import { useFeedInfiniteQuery, useStoriesQuery } from "../api/posts";
import { useToday, useWorkplace } from "../hooks";

const ClientPrefetch = () => {
  useBookingsInfiniteQuery("upcoming");
  useFeedInfiniteQuery();
  useStoriesQuery();
  return null;
};

const AgendaPrefetch = ({ businessId, timezone }) => {
  const today = useToday(timezone);
  useAgendaQuery({ businessId, date: today });
  useAgendaQuery({ businessId, date: addDays(today, 1) });
  return null;
};

/** Subscribes to the queries that must be readable offline, so that they stay current even if their tab is never opened. */
const OfflinePrefetch = () => {
  const workplace = useWorkplace();
  if (!workplace) return <ClientPrefetch />;
  return <AgendaPrefetch businessId={workplace.businessId} timezone={workplace.timezone} />;
};

export default OfflinePrefetch;
