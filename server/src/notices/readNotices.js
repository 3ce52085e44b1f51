import { NOTICE_KINDS } from "@citrine/core/notices/kinds";
import { wordNotice } from "@citrine/core/notices/wording";
import * as z from "zod";

import { pageOf, readCursor } from "../http/paging.js";
import { findNotice, findNotices } from "./queries.js";

const presentNotice = (row) => {
  const { id, userId, kind, read, createdAt } = row;
  const { type, side, sound, target } = NOTICE_KINDS[kind];
  const subject = { ...row, ...row.facts };
  const { title, body } = wordNotice(row.locale, subject);
  return { id, userId, type, kind, side, sound, targetPath: target(subject), title, body, read, createdAt };
};

export const readNotice = async ({ db }, noticeId) => {
  const row = await findNotice(db, { noticeId });
  return row && presentNotice(row);
};

export const listNotices = async ({ db, user }, { cursor, limit }) => {
  const before = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const rows = await findNotices(db, { userId: user.id, before, limit });
  return pageOf(rows, { limit, keyOf: ({ seq }) => seq, present: presentNotice });
};
