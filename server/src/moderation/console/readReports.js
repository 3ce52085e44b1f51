import { LIMITS } from "@citrine/core/limits";
import { REPORT_STATUSES } from "@citrine/core/schemas/reports";
import * as z from "zod";

import { pageBySeq, pageOf, readCursor } from "../../http/paging.js";
import { found } from "../../http/problem.js";
import { fileName } from "../../media/files.js";
import * as queries from "./queries.js";

const identity = (row) => row;

/** Returns a page of the queue: the open reports oldest first, settled ones newest first. */
export const listReports = async ({ db }, { status, cursor, limit }) => {
  if (status !== "open") return pageBySeq(db, queries.findNewestReports, { status, cursor, limit }, identity);
  const rows = await queries.findOldestReports(db, { status, limit, after: readCursor(cursor, z.int()) ?? 0 });
  return pageOf(rows, { limit, keyOf: ({ seq }) => seq, present: identity });
};

/** Returns `{open, reviewed, actioned}`, the number of targets in each queue. */
export const countQueues = async ({ db }) => {
  const rows = await queries.countTargetsByStatus(db);
  return Object.fromEntries(
    REPORT_STATUSES.map((status) => [status, rows.find((row) => row.status === status)?.count ?? 0]),
  );
};

export const readReport = async ({ db }, reportId) => {
  const report = found(await queries.findReport(db, { reportId }));
  const values = { reportId, targetId: report.targetId, limit: LIMITS.largestPage };
  const [otherReports, history] = await Promise.all([
    queries.findOtherReports(db, values),
    queries.findTargetHistory(db, values),
  ]);
  return { report, otherReports, history };
};

/** Returns the JPEG bytes of a photo. A moderator can read only the photos of reported content. */
export const readReportPhoto = async ({ db, mediaStore }, { reportId, mediaId, size }) => {
  const report = await queries.findReport(db, { reportId });
  found(report?.mediaIds.includes(mediaId));
  return mediaStore.read(fileName(mediaId, size));
};

export const listLogEntries = ({ db }, page) => pageBySeq(db, queries.findLogEntries, page, identity);
