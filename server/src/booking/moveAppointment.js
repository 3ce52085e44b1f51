import { isLive, lengthOf } from "@citrine/core/appointments";
import { toMs } from "@citrine/core/time";

import { refuseBlocked } from "../following/follow.js";
import { Problem } from "../http/problem.js";
import { actingParty, loadAppointment, refuseLateClient } from "./access.js";
import { claimAsOwner } from "./claimAsOwner.js";
import { claimStart } from "./offer.js";
import { presentAppointment } from "./presentAppointment.js";
import { changeAppointment, timesOf } from "./saveAppointment.js";

const claimClientSlot = async (context, moving, { start, staffId }) => {
  await refuseBlocked(context, moving.businessId);
  const { member, visit } = await claimStart(context, { moving, staffId, start });
  return { staffId: member.id, ...timesOf(start, visit) };
};

const claimOwnerSlot = async (context, moving, { start, staffId, durationMin }) => {
  const length = lengthOf(moving);
  const slot = {
    staffId: staffId ?? moving.staffId,
    ...timesOf(start, { ...length, durationMin: durationMin ?? length.durationMin }),
  };
  const warnings = await claimAsOwner(context, { ...slot, businessId: moving.businessId, movingId: moving.id });
  return { ...slot, warnings };
};

const isSameSlot = (one, other) =>
  one.staffId === other.staffId && toMs(one.start) === toMs(other.start) && toMs(one.end) === toMs(other.end);

/** Without a `staffId` it stays with the same person. A client's null means anyone, the same person first. */
export const moveAppointment = async (context, appointmentId, move) => {
  const appointment = await loadAppointment(context, appointmentId, { lock: true });
  const party = actingParty(context, appointment, (candidate) => candidate !== "staff");
  if (!isLive(appointment)) throw new Problem("bad_transition");
  refuseLateClient(context, party, appointment);

  const claimSlot = party === "owner" ? claimOwnerSlot : claimClientSlot;
  const { warnings, ...slot } = await claimSlot(context, appointment, { staffId: appointment.staffId, ...move });
  // A retry whose first try went through tells nobody twice.
  const moved = isSameSlot(slot, appointment)
    ? appointment
    : await changeAppointment(context, appointment, "moved", slot);
  return { ...presentAppointment(context, moved), warnings };
};
