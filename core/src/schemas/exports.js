import * as z from "zod";

import { date } from "./fields.js";

export const dateRange = z
  .object({ from: date, to: date })
  .refine(({ from, to }) => from <= to, { message: "ends_before_start", path: ["to"] });
