import { LIMITS } from "@citrine/core/limits";
import { bookingList } from "@citrine/core/schemas/booking";
import * as schemas from "@citrine/core/schemas/clients";

import { del, get, patch, post } from "../http/route.js";
import { eraseClient } from "./eraseClient.js";
import { importClients } from "./import/importClients.js";
import { mergeClients } from "./mergeClients.js";
import { listClients, listVisits, readClient } from "./readClients.js";
import { addClient, changeClient } from "./saveClient.js";

export const clientRoutes = [
  get(
    "/businesses/:businessId/clients",
    { access: "owner", query: schemas.clientSearch },
    (context, { params, query }) => listClients(context, params.businessId, query),
  ),
  post(
    "/businesses/:businessId/clients",
    { access: "owner", body: schemas.newClient, creates: true },
    (context, { params, body }) => addClient(context, params.businessId, body),
  ),
  post(
    "/businesses/:businessId/clients/import",
    {
      access: "owner",
      upload: LIMITS.importBytes,
      query: schemas.importChoices,
      body: schemas.importChoices,
      transaction: false,
    },
    (context, { params, file, query, body }) =>
      importClients(context, params.businessId, file.buffer, { ...query, ...body }),
  ),

  get("/clients/:clientRecordId", {}, (context, { params }) => readClient(context, params.clientRecordId)),
  patch("/clients/:clientRecordId", { body: schemas.clientChange }, (context, { params, body }) =>
    changeClient(context, params.clientRecordId, body),
  ),
  del("/clients/:clientRecordId", {}, (context, { params }) => eraseClient(context, params.clientRecordId)),
  get("/clients/:clientRecordId/appointments", { query: bookingList }, (context, { params, query }) =>
    listVisits(context, params.clientRecordId, query),
  ),
  post("/clients/:clientRecordId/merge", { body: schemas.clientMerge }, (context, { params, body }) =>
    mergeClients(context, params.clientRecordId, body.duplicateId),
  ),
];
