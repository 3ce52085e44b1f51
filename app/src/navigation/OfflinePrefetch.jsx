import { addDays } from "@citrine/core/time";
import { useState } from "react";
import { useSelector } from "react-redux";

import { useAgendaQuery } from "../api/agenda";
import { api } from "../api/api";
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

const OfflineQueries = () => {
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

const selectAreQueriesSettled = (state) => {
  const queries = Object.values(state[api.reducerPath].queries);
  return (
    queries.some(({ endpointName }) => endpointName === "me") && queries.every(({ status }) => status !== "pending")
  );
};

/**
 * Subscribes to the queries that must be readable offline, so that they stay current even if their tab is never opened.
 * On the client side they wait for the first screen's requests, since a device opens only a few connections per host.
 */
const OfflinePrefetch = () => {
  const [hasStarted, setHasStarted] = useState(Boolean(useWorkplace()));
  const canStart = useSelector((state) => hasStarted || selectAreQueriesSettled(state));
  if (canStart && !hasStarted) setHasStarted(true);
  return canStart ? <OfflineQueries /> : null;
};

export default OfflinePrefetch;
