import * as z from "zod";

import { CLIENT_SIDE } from "../sides.js";
import { id, page } from "./fields.js";

/** Without `sideId`, a request covers every side. */
export const noticeFilter = z.object({ sideId: z.union([z.literal(CLIENT_SIDE), id]).optional() });

export const noticeQuery = noticeFilter.extend(page);
