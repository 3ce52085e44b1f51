import * as z from "zod";

import { id, paragraph } from "./fields.js";

const REPORT_TARGET_TYPES = ["post", "story", "business"];
export const REPORT_REASONS = ["spam", "offensive", "fake", "other"];
export const REPORT_STATUSES = ["open", "reviewed", "actioned"];
const REPORT_TEXT_MAX_LENGTH = 1000;

/** The fields that the reporter fills in. */
export const reportDetails = z.object({
  reason: z.enum(REPORT_REASONS, "reason_required"),
  text: paragraph(REPORT_TEXT_MAX_LENGTH).nullish(),
});

/** The body of `POST /reports`. */
export const newReport = reportDetails.extend({ targetType: z.enum(REPORT_TARGET_TYPES), targetId: id });
