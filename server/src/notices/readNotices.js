import { NOTICE_KINDS } from "@citrine/core/notices/kinds";
import { wordNotice } from "@citrine/core/notices/wording";

import { pageBySeq } from "../http/paging.js";
import { findNotices, findNoticesByIds } from "./queries.js";
import { getSideParameters } from "./sideParameters.js";

const presentNotice = (row) => {
  const { id, userId, kind, businessId, reminderId, read, createdAt } = row;
  const { type, side, sound, target } = NOTICE_KINDS[kind];
  const subject = Object.assign({}, row, row.facts);
  const { title, body } = wordNotice(row.locale, subject);
  return {
    id,
    userId,
    type,
    kind,
    side,
    businessId,
    sound,
    targetPath: target(subject),
    title,
    body,
    reminderId,
    read,
    createdAt,
  };
};

export const readNotices = async ({ db }, noticeIds) => (await findNoticesByIds(db, { noticeIds })).map(presentNotice);

export const listNotices = ({ db, user }, query) =>
  pageBySeq(db, findNotices, Object.assign({}, query, getSideParameters(user)), presentNotice);
