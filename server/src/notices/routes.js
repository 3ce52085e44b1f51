import { noticeQuery, noticeSelection } from "@citrine/core/schemas/notices";

import { get, post } from "../http/route.js";
import { listNotices } from "./readNotices.js";
import { countUnreadNotices, markNoticeRead, markNoticesRead } from "./unreadNotices.js";

export const noticeRoutes = [
  get("/notifications", { query: noticeQuery }, (context, { query }) => listNotices(context, query)),
  get("/notifications/unread", {}, countUnreadNotices),
  post("/notifications/read", { body: noticeSelection }, (context, { body }) => markNoticesRead(context, body)),
  post("/notifications/:noticeId/read", {}, (context, { params }) => markNoticeRead(context, params.noticeId)),
];
