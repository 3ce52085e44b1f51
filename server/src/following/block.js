import { found, Problem } from "../http/problem.js";
import { endFollow } from "./follow.js";
import { deleteBlock, findAcquaintance, insertBlock } from "./queries.js";

/** Only someone whom the business knows can be blocked, since the list of blocks shows names. */
export const block = async (context, businessId, userId) => {
  const { inTeam } = found(await findAcquaintance(context.db, { businessId, userId }));
  if (inTeam) throw new Problem("blocks_team_member");
  await endFollow(context, businessId, userId);
  await insertBlock(context.db, { businessId, userId });
};

export const unblock = async ({ db }, businessId, userId) => {
  await deleteBlock(db, { businessId, userId });
};
