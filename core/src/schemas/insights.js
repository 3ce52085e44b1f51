import * as z from "zod";

import { date } from "./fields.js";

export const INSIGHT_UNITS = ["week", "month"];

export const insightsSearch = z.object({ unit: z.enum(INSIGHT_UNITS).default("week"), date: date.optional() });
