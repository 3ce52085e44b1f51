export const setStatus = (person, { id }, status) => person.post(`/appointments/${id}/status`, { status });

export const move = (person, { id }, place) => person.post(`/appointments/${id}/reschedule`, place);

/** The error code with which a booking is refused, or undefined if it is made. */
export const refusalOf = async (client, request) => (await client.attempt.post("/appointments", request)).code;

/** Adds a service that the whole team offers, unless it names its `staffIds`. */
export const addService = (salon, service) =>
  salon.owner.post(`${salon.path}/services`, {
    name: "Beard trim",
    durationMin: 30,
    price: "12.50",
    staffIds: salon.team.map(({ id }) => id),
    ...service,
  });
