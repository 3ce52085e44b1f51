import * as schemas from "@citrine/core/schemas/series";

import { get, post } from "../http/route.js";
import { bookSeries, previewNewSeries } from "./bookSeries.js";
import { cancelWithFollowing } from "./cancelFollowing.js";
import { previewRepeats, repeatAppointment } from "./repeatAppointment.js";

export const seriesRoutes = [
  get(
    "/businesses/:businessId/series/preview",
    { access: "owner", query: schemas.newSeriesPreview },
    (context, { params, query }) => previewNewSeries(context, params.businessId, query),
  ),
  post(
    "/businesses/:businessId/series",
    { access: "owner", body: schemas.newSeries, creates: true },
    (context, { params, body }) => bookSeries(context, params.businessId, body),
  ),

  get("/appointments/:appointmentId/series/preview", { query: schemas.recurrence }, (context, { params, query }) =>
    previewRepeats(context, params.appointmentId, query),
  ),
  post(
    "/appointments/:appointmentId/series",
    { body: schemas.appointmentRepeat, creates: true },
    (context, { params, body }) => repeatAppointment(context, params.appointmentId, body),
  ),
  post("/appointments/:appointmentId/series/cancel", {}, (context, { params }) =>
    cancelWithFollowing(context, params.appointmentId),
  ),
];
