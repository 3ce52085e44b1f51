import { found, Problem } from "../../http/problem.js";
import { notify } from "../../notices/notify.js";
import { saveSnapshot } from "../queries.js";
import * as queries from "./queries.js";

const setPostHidden = async (db, parameters) => {
  await queries.lockPost(db, parameters);
  return queries.updatePostHidden(db, parameters);
};

const setTargetHidden = async (context, { targetType, targetId, businessId, ownerId }, { isHidden, reason }) => {
  const updateTarget = targetType === "business" ? queries.updateBusinessSuspended : setPostHidden;
  const changed = await updateTarget(context.db, { targetId, isHidden, now: context.now });
  if (!changed) return;
  // The id goes in `facts` rather than `postId`, so that the notice outlives the post.
  const kind = `${targetType}_${isHidden ? "hidden" : "restored"}`;
  await notify(context, kind, { userIds: [ownerId], businessId, facts: { targetId, reason } });
};

/**
 * Changes a report from `previousStatus` to `status`, applies that to its target, logs it and notifies the author and
 * the reporters. Throws `bad_transition` if another moderator changed the report first. Call it in a transaction.
 */
export const decideReport = async (context, decision) => {
  const { db, now } = context;
  const { reportId, previousStatus, status } = decision;
  const reason = status === "actioned" ? decision.reason : undefined;

  const target = found(await queries.lockTarget(db, { reportId }));
  const current = await queries.findReportStatus(db, { reportId });
  if (current.status === status) return;
  if (current.status !== previousStatus) throw new Problem("bad_transition");

  const reports = await queries.updateStatuses(db, { ...decision, ...target });
  const reportIds = reports.map(({ id }) => id);
  await queries.insertLogEntry(db, { ...decision, reason, reportCount: reports.length, now });

  if ([previousStatus, status].includes("actioned")) {
    await setTargetHidden(context, target, { isHidden: status === "actioned", reason });
  }
  if (status === "open") {
    await saveSnapshot(db, { reportIds, targetId: target.targetId });
  } else {
    await queries.deleteReportPhotos(db, { reportIds });
    const userIds = reports.map(({ reporterId }) => reporterId).filter(Boolean);
    await notify(context, `report_${status}`, { userIds, businessId: target.businessId });
  }
};
