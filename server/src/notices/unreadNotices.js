import { found } from "../http/problem.js";
import { countUnreadBySide, updateNoticeAsRead, updateNoticesAsRead } from "./queries.js";
import { getSideParameters } from "./sideParameters.js";

export const countUnreadNotices = async ({ db, user }) => {
  const rows = await countUnreadBySide(db, getSideParameters(user));
  return {
    count: rows.reduce((total, { count }) => total + count, 0),
    countBySide: Object.fromEntries(rows.map(({ sideId, count }) => [sideId, count])),
    latestAt: rows[0]?.latestAt ?? null,
  };
};

export const markNoticeRead = async ({ db, user }, noticeId) => {
  found(await updateNoticeAsRead(db, { noticeId, userId: user.id }));
};

export const markNoticesRead = async ({ db, user }, { sideId, reminderId }) => {
  await updateNoticesAsRead(db, { ...getSideParameters(user), sideId, reminderId });
};
