import { memberChange, newMember } from "@citrine/core/schemas/team";

import { get, patch, post } from "../http/route.js";
import { listTeam } from "./listTeam.js";
import { addMember, changeMember } from "./saveMember.js";

export const teamRoutes = [
  get("/businesses/:businessId/staff", {}, (context, { params }) => listTeam(context, params.businessId)),
  post(
    "/businesses/:businessId/staff",
    { access: "owner", body: newMember, creates: true },
    (context, { params, body }) => addMember(context, params.businessId, body),
  ),
  patch("/staff/:staffId", { body: memberChange }, (context, { params, body }) =>
    changeMember(context, params.staffId, body),
  ),
];
