import { workplaceOf } from "../businesses/access.js";
import { found, Problem } from "../http/problem.js";
import { viewerOf } from "../showcase/visibility.js";
import * as queries from "./queries.js";

/** Stores a report with a snapshot of its target. A duplicate from the same user changes nothing. */
export const createReport = async (context, input) => {
  const { db, user } = context;
  const values = { ...viewerOf(context), ...input };
  const lockTarget = input.targetType === "business" ? queries.lockListedBusiness : queries.lockVisiblePost;

  const target = await lockTarget(db, values);
  if (!target) {
    // The user's first report hid the target from them, so a duplicate ends here.
    found(await queries.findOwnReport(db, values));
    return;
  }
  if (workplaceOf(user, target.businessId)) throw new Problem("forbidden");

  const report = await queries.insertReport(db, { ...values, ...target });
  if (!report) return;
  await queries.saveSnapshot(db, { reportIds: [report.id], targetId: input.targetId });
  await queries.deletePostNotices(db, values);
};
