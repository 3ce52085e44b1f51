import * as z from "zod";

import { CLIENT_SIDE } from "../sides.js";
import { id, page, requiredLine } from "./fields.js";

const sideId = z.union([z.literal(CLIENT_SIDE), id]).optional();

export const noticeQuery = z.object({ ...page, sideId });

/** The notices to mark as read. Each field narrows the selection, so an empty object selects all. */
export const noticeSelection = z.object({ sideId, reminderId: requiredLine(100).optional() });
