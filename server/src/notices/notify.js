import { NOTICE_KINDS } from "@citrine/core/notices/kinds";

import { isCopied } from "../messages/enqueueCopies.js";
import { noticeStored } from "../realtime/events.js";
import { insertNotices } from "./queries.js";

/**
 * Stores those of `notices` that their reader's toggles allow, in the caller's transaction, and pushes them.
 * Each has `userId` and `kind`, and any of businessId, appointmentId, staffId, personId, postId, reminderId and facts.
 * The insert is not awaited: if it fails, `transact` throws its error.
 */
export const storeNotices = async (context, notices) => {
  if (notices.length === 0) return;
  const { db, now, publish, awaitAtCommit } = context;
  const rows = notices.map((notice) => ({ facts: {}, ...notice, toggle: NOTICE_KINDS[notice.kind].toggle }));
  const copiedKinds = [...new Set(notices.map(({ kind }) => kind))].filter(isCopied);
  const insertion = insertNotices(db, { notices: JSON.stringify(rows), copiedKinds, now });
  awaitAtCommit(insertion.then((stored) => stored.forEach((notice) => publish(noticeStored(notice)))));
};

/** Sends the same notice to each of `userIds`, through `storeNotices`. */
export const notify = (context, kind, { userIds, ...details }) =>
  storeNotices(
    context,
    [...new Set(userIds)].map((userId) => Object.assign({}, details, { userId, kind })),
  );
