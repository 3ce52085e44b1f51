import { NOTICE_KINDS } from "@citrine/core/notices/kinds";

import { noticeStored } from "../realtime/events.js";
import { insertNotices } from "./queries.js";

/**
 * Stores a notice for each of `userIds` whose toggle allows it, in the caller's transaction, and pushes it.
 * `about` holds any of businessId, appointmentId, staffId, personId and postId.
 */
export const notify = async ({ db, now, publish }, kind, { userIds, facts = {}, ...about }) => {
  if (userIds.length === 0) return;
  const stored = await insertNotices(db, { ...about, userIds, kind, facts, toggle: NOTICE_KINDS[kind].toggle, now });
  stored.forEach((notice) => publish(noticeStored(notice)));
};
