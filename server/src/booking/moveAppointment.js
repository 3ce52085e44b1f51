import { isLive, lengthOf } from "@citrine/core/appointments";
import { toMs } from "@citrine/core/time";

import { Problem } from "../http/problem.js";
import { actingParty, loadAppointment, refuseLateClient } from "./access.js";
import { claimAsOwner } from "./claimAsOwner.js";
import { claimStart } from "./offer.js";
import { presentAppointment } from "./presentAppointment.js";
import { changeAppointment, timesOf } from "./saveAppointment.js";

const placeForClient = async (context, moving, { start, staffId }) => {
  const { member, visit } = await claimStart(context, { moving, staffId, start });
  return { staffId: member.id, ...timesOf(start, visit) };
};

const placeForOwner = async (context, moving, { start, staffId, durationMin }) => {
  const length = lengthOf(moving);
  const place = {
    staffId: staffId ?? moving.staffId,
    ...timesOf(start, { ...length, durationMin: durationMin ?? length.durationMin }),
  };
  const warnings = await claimAsOwner(context, { ...place, businessId: moving.businessId, movingId: moving.id });
  return { ...place, warnings };
};

const isSamePlace = (one, other) =>
  one.staffId === other.staffId && toMs(one.start) === toMs(other.start) && toMs(one.end) === toMs(other.end);

/** Without a `staffId` it stays with the same person. A client's null means anyone, the same person first. */
export const moveAppointment = async (context, appointmentId, move) => {
  const appointment = await loadAppointment(context, appointmentId, { lock: true });
  const party = actingParty(context, appointment, (candidate) => candidate !== "staff");
  if (!isLive(appointment)) throw new Problem("bad_transition");
  refuseLateClient(context, party, appointment);

  const findPlace = party === "owner" ? placeForOwner : placeForClient;
  const { warnings, ...place } = await findPlace(context, appointment, { staffId: appointment.staffId, ...move });
  // A retry whose first try went through tells nobody twice.
  const moved = isSamePlace(place, appointment)
    ? appointment
    : await changeAppointment(context, appointment, "moved", place);
  return { ...presentAppointment(context, moved), warnings };
};
