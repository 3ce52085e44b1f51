import { useSelector } from "react-redux";

import { api } from "../api/api";
import { useAppointmentQuery } from "../api/appointments";
import { selectIsOnline } from "../store/connection";

const LIST_ENDPOINT_NAMES = ["agenda", "agendaWeek", "bookings"];

const findInCachedLists = (state, appointmentId) => {
  const matches = Object.values(state[api.reducerPath].queries)
    .filter(({ endpointName, data }) => LIST_ENDPOINT_NAMES.includes(endpointName) && data)
    .flatMap(({ data }) => data.pages ?? [data])
    .flatMap(({ items }) => items)
    .filter(({ id }) => id === appointmentId);
  // An agenda's copy lacks the client's fields, such as `business`.
  return matches.find(({ business }) => business) ?? matches[0];
};

/** `useAppointmentQuery`, which while offline reads the appointment from a cached Agenda or Bookings list. */
export const useCachedAppointment = (appointmentId) => {
  const query = useAppointmentQuery(appointmentId);
  const cachedAppointment = useSelector((state) =>
    selectIsOnline(state) ? undefined : findInCachedLists(state, appointmentId),
  );
  return { ...query, currentData: query.currentData ?? cachedAppointment };
};
