import { workplaceOf } from "../businesses/access.js";
import { endFollow } from "../following/follow.js";
import { unmute } from "../following/mute.js";
import { found, Problem } from "../http/problem.js";
import { viewerOf } from "../showcase/visibility.js";
import { withdrawBusinessEntries } from "../waitlist/removeEntries.js";
import * as queries from "./queries.js";

// The reporter can no longer open the business, so they could neither unfollow it nor book a freed time.
const unsubscribeReporter = async (context, businessId) => {
  await endFollow(context, businessId, context.user.id);
  await unmute(context, businessId);
  await withdrawBusinessEntries(context, businessId);
};

/** Stores a report with a snapshot of its target. A duplicate from the same user changes nothing. */
export const createReport = async (context, input) => {
  const { db, user } = context;
  const values = { ...viewerOf(context), ...input };
  const isBusiness = input.targetType === "business";
  const lockTarget = isBusiness ? queries.lockListedBusiness : queries.lockVisiblePost;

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
  if (isBusiness) await unsubscribeReporter(context, target.businessId);
  await queries.deleteTargetNotices(db, values);
};
