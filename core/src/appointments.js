import { sumAmounts } from "./money.js";
import { HOUR, MINUTE, minutesBetween, toMs } from "./time.js";

const NEXT_STATUSES = {
  pending: ["confirmed", "cancelled"],
  confirmed: ["completed", "no_show", "cancelled"],
  completed: [],
  no_show: [],
  cancelled: [],
};

export const STATUSES = Object.keys(NEXT_STATUSES);
export const CHANGE_CUTOFF_HOURS = 2;
export const MOST_STARS = 5;

/** A business places appointments on this grid. */
export const AGENDA_STEP_MIN = 5;

const STATUSES_BY_PARTY = { owner: STATUSES, staff: ["completed", "no_show"], client: ["cancelled"] };

export const canTransition = (from, to) => NEXT_STATUSES[from].includes(to);

/** A live appointment is still to happen: it can be moved or cancelled. */
export const isLive = ({ status }) => NEXT_STATUSES[status].length > 0;

/** What the user is to an appointment, strongest first: any of "owner", "staff" (their own) and "client". */
export const partiesOf = (user, { businessId, staffId, clientId }) => {
  const workplace = user.workplaces.find((place) => place.businessId === businessId);
  return [
    workplace?.isOwner && "owner",
    workplace?.staffId === staffId && "staff",
    clientId === user.id && "client",
  ].filter(Boolean);
};

export const partyMaySet = (party, status) => STATUSES_BY_PARTY[party].includes(status);

export const isUpcoming = (appointment, now) => isLive(appointment) && toMs(appointment.end) > toMs(now);

export const isBeforeCutoff = (start, now) => toMs(start) - toMs(now) >= CHANGE_CUTOFF_HOURS * HOUR;

export const clientMayChange = (appointment, now) => isLive(appointment) && isBeforeCutoff(appointment.start, now);

/** The end that would free the rest of a visit which is over now, or null if no time is left to free. */
export const earlyEnd = ({ start, end }, now) => {
  const step = AGENDA_STEP_MIN * MINUTE;
  const soonest = Math.max(Math.ceil(toMs(now) / step) * step, toMs(start) + step);
  return soonest < toMs(end) ? new Date(soonest) : null;
};

/** Services taken back to back in one visit. The longest clean-up among them follows the last. */
export const visitOf = (services) => ({
  lines: services.map(({ id, name, durationMin, price }) => ({ serviceId: id, name, durationMin, price })),
  durationMin: services.reduce((total, { durationMin }) => total + durationMin, 0),
  bufferMin: Math.max(...services.map(({ bufferMin = 0 }) => bufferMin)),
  price: sumAmounts(services.map(({ price }) => price)),
});

/** A booked visit keeps its own length, whatever has become of its services. */
export const lengthOf = ({ start, end, blockedUntil }) => ({
  durationMin: minutesBetween(start, end),
  bufferMin: minutesBetween(end, blockedUntil),
});

export const offersAll = (member, serviceIds) => serviceIds.every((id) => member.serviceIds.includes(id));

export const visitName = (lines) => lines.map(({ name }) => name).join(" + ");
