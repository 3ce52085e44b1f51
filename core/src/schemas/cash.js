import * as z from "zod";

import { ENTRY_TYPES, PAYMENT_METHODS } from "../cash.js";
import { LIMITS } from "../limits.js";
import { toCents } from "../money.js";
import { acceptNullAsEmpty, amount, date, id, line, page, requiredLine } from "./fields.js";

const isBlank = (typed) => typeof typed === "string" && typed.trim() === "";
const optionalAmount = z.preprocess((typed) => (isBlank(typed) ? null : typed), amount.nullish());

export const newCashEntry = z.object({
  type: z.enum(ENTRY_TYPES),
  amount: amount.refine((value) => toCents(value) > 0, "zero_amount"),
  method: z.enum(PAYMENT_METHODS),
  description: acceptNullAsEmpty(line(LIMITS.noteLength)).default(""),
  appointmentId: id.nullish(),
  // What the sender saw as paid for that appointment. It tells a second part from the same payment entered twice.
  paidBefore: optionalAmount,
  // An earlier day, for an entry that was forgotten.
  forDay: date.optional(),
});

export const voiding = z.object({ reason: requiredLine(LIMITS.noteLength) });

export const closing = z.object({ openingFloat: optionalAmount, countedCash: optionalAmount });

export const cashDayPath = z.object({ dayKey: date });

export const cashPage = z.object(page);
