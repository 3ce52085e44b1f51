import { setImmediate as waitForNextTurn } from "node:timers/promises";

import { readNotices } from "./readNotices.js";

/**
 * Gives `loadNotice(noticeId)`. Calls in one turn of the event loop share a query, so a burst of notices does not
 * exhaust the connection pool.
 */
export const createNoticeLoader = (newContext) => {
  const pendingIds = [];
  let pendingBatch = null;

  const loadBatch = async () => {
    await waitForNextTurn();
    pendingBatch = null;
    const notices = await readNotices(newContext(), pendingIds.splice(0));
    return new Map(notices.map((notice) => [notice.id, notice]));
  };

  return async (noticeId) => {
    pendingIds.push(noticeId);
    pendingBatch ??= loadBatch();
    return (await pendingBatch).get(noticeId);
  };
};
