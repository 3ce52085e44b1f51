import { newReport } from "@citrine/core/schemas/reports";

import { post } from "../http/route.js";
import { createReport } from "./createReport.js";

export const reportRoutes = [post("/reports", { body: newReport }, (context, { body }) => createReport(context, body))];
