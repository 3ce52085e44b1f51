import { newWaitlistEntry } from "@citrine/core/schemas/waitlist";

import { del, get, post } from "../http/route.js";
import { joinWaitlist } from "./joinWaitlist.js";
import { listEntries } from "./listEntries.js";
import { withdrawEntry } from "./removeEntries.js";

export const waitlistRoutes = [
  post("/businesses/:businessId/waitlist", { body: newWaitlistEntry, creates: true }, (context, { params, body }) =>
    joinWaitlist(context, params.businessId, body),
  ),
  get("/waitlist", {}, listEntries),
  del("/waitlist/:waitlistEntryId", {}, (context, { params }) => withdrawEntry(context, params.waitlistEntryId)),
];
