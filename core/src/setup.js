const activeIn = (services) => services.filter(({ active }) => active);

/** Those of the team who offer a service that is not archived, or the whole team while nobody does. */
export const workersOf = ({ services, team }) => {
  const offering = team.filter(({ id }) => activeIn(services).some(({ staffIds }) => staffIds.includes(id)));
  return offering.length > 0 ? offering : team;
};

/** What a business lacks before a client can book it: a "service" or someone to "offer" one, and working "hours". */
export const missingSetup = ({ services, team }) => {
  const active = activeIn(services);
  const isOffered = active.some(({ staffIds }) => staffIds.length > 0);
  const hasHours = workersOf({ services, team }).some(({ weeklyHours }) => weeklyHours.length > 0);
  return [!isOffered && (active.length > 0 ? "offer" : "service"), !hasHours && "hours"].filter(Boolean);
};
