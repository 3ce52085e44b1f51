import { page } from "@citrine/core/schemas/fields";
import * as z from "zod";

import { get } from "../http/route.js";
import { listNotices } from "./readNotices.js";

export const noticeRoutes = [
  get("/notifications", { query: z.object(page) }, (context, { query }) => listNotices(context, query)),
];
