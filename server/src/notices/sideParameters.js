import { NOTICE_KINDS } from "@citrine/core/notices/kinds";

export const WORK_KINDS = Object.keys(NOTICE_KINDS).filter((kind) => NOTICE_KINDS[kind].side === "work");

/** Returns the SQL parameters that assign each of `user`'s notices to a side of the app. */
export const getSideParameters = (user) => ({
  userId: user.id,
  workKinds: WORK_KINDS,
  workplaceIds: user.workplaces.map(({ businessId }) => businessId),
});
