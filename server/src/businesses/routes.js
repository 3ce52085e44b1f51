import { newBusiness } from "@citrine/core/schemas/businesses";
import * as z from "zod";

import { get, patch, post } from "../http/route.js";
import { changeBusiness } from "./changeBusiness.js";
import { openBusiness } from "./openBusiness.js";
import { readBusiness } from "./readBusiness.js";

export const businessRoutes = [
  post("/businesses", { body: newBusiness, creates: true }, (context, { body }) => openBusiness(context, body)),
  get("/businesses/:businessId", {}, (context, { params }) => readBusiness(context, params.businessId)),
  patch("/businesses/:businessId", { access: "owner", body: z.looseObject({}) }, (context, { params, body }) =>
    changeBusiness(context, params.businessId, body),
  ),
];
