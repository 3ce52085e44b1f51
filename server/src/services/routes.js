import { newService, serviceChange } from "@citrine/core/schemas/businesses";

import { get, patch, post } from "../http/route.js";
import { listServices } from "./listServices.js";
import { addService, changeService } from "./saveService.js";

export const serviceRoutes = [
  get("/businesses/:businessId/services", {}, (context, { params }) => listServices(context, params.businessId)),
  post(
    "/businesses/:businessId/services",
    { access: "owner", body: newService, creates: true },
    (context, { params, body }) => addService(context, params.businessId, body),
  ),
  patch("/services/:serviceId", { body: serviceChange }, (context, { params, body }) =>
    changeService(context, params.serviceId, body),
  ),
];
