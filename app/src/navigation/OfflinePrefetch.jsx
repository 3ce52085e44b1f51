import { addDays } from "@citrine/core/time";

import { useAgendaQuery } from "../api/agenda";
import { useBookingsInfiniteQuery } from "../api/appointments";
import { useFeedInfiniteQuery, useStoriesQuery } from "../api/posts";
import { useToday, useUser, useWorkplace } from "../hooks";

const FeedPrefetch = () => {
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
  const { workplaces } = useUser();
  // On every side of the app, since a reconnection evicts the queries that have no subscriber.
  useBookingsInfiniteQuery("upcoming");

  return (
    <>
      {workplace ? null : <FeedPrefetch />}
      {workplaces.map(({ businessId, timezone }) => (
        <AgendaPrefetch key={businessId} businessId={businessId} timezone={timezone} />
      ))}
    </>
  );
};

export default OfflinePrefetch;
