import { requireAccess } from "../businesses/access.js";
import { found } from "../http/problem.js";
import { findMember, lockMembers } from "./queries.js";

/** A current member of a business that the user owns. With `lock`, as they stand once nobody else can change them. */
export const loadOwnMember = async (context, staffId, { lock = false } = {}) => {
  const { db } = context;
  const member = found(await findMember(db, { staffId }));
  await requireAccess(context, member.businessId, "owner");
  if (!lock) return member;

  await lockMembers(db, { staffIds: [staffId] });
  return found(await findMember(db, { staffId }));
};
