import * as schemas from "@citrine/core/schemas/team";

import { del, get, patch, post } from "../http/route.js";
import { keepAsBooked, listAffected } from "./affectedBookings.js";
import { handOverBookings } from "./handOver.js";
import { acceptInvite, inviteMember } from "./invites.js";
import { listTeam, readMember } from "./listTeam.js";
import { removeMember } from "./removeMember.js";
import { addMember, changeMember } from "./saveMember.js";
import { addTimeOff, listTimeOff, removeTimeOff } from "./timeOff.js";

export const teamRoutes = [
  get("/businesses/:businessId/staff", {}, (context, { params }) => listTeam(context, params.businessId)),
  post(
    "/businesses/:businessId/staff",
    { access: "owner", body: schemas.newMember, creates: true },
    (context, { params, body }) => addMember(context, params.businessId, body),
  ),
  get("/staff/:staffId", {}, (context, { params }) => readMember(context, params.staffId)),
  patch("/staff/:staffId", { body: schemas.memberChange }, (context, { params, body }) =>
    changeMember(context, params.staffId, body),
  ),
  del("/staff/:staffId", {}, (context, { params }) => removeMember(context, params.staffId)),

  post("/staff/:staffId/invite", {}, (context, { params }) => inviteMember(context, params.staffId)),
  post("/invites/accept", { body: schemas.inviteAnswer, transaction: false }, (context, { body, ip }) =>
    acceptInvite(context, { ...body, ip }),
  ),

  get(
    "/businesses/:businessId/time-off",
    { access: "owner", query: schemas.timeOffSearch },
    (context, { params, query }) => listTimeOff(context, params.businessId, query),
  ),
  post(
    "/businesses/:businessId/time-off",
    { access: "owner", body: schemas.newTimeOff, creates: true },
    (context, { params, body }) => addTimeOff(context, params.businessId, body),
  ),
  del("/time-off/:timeOffId", {}, (context, { params }) => removeTimeOff(context, params.timeOffId)),

  get(
    "/businesses/:businessId/affected-bookings",
    { access: "owner", query: schemas.affectedList },
    (context, { params, query }) => listAffected(context, params.businessId, query),
  ),
  post(
    "/businesses/:businessId/affected-bookings/hand-over",
    { access: "owner", body: schemas.handOver },
    (context, { params, body }) => handOverBookings(context, params.businessId, body),
  ),
  post("/businesses/:businessId/affected-bookings/:appointmentId/keep", { access: "owner" }, (context, { params }) =>
    keepAsBooked(context, params),
  ),
];
