import DataLoader from "dataloader";

import { readNotices } from "./readNotices.js";

/** Gives `loadNotice(noticeId)`. Concurrent calls share a query, so a burst of notices cannot exhaust the pool. */
export const createNoticeLoader = (newContext) => {
  const loadBatch = async (noticeIds) => {
    const notices = new Map((await readNotices(newContext(), noticeIds)).map((notice) => [notice.id, notice]));
    return noticeIds.map((noticeId) => notices.get(noticeId));
  };
  const loader = new DataLoader(loadBatch, { cache: false });
  return (noticeId) => loader.load(noticeId);
};
