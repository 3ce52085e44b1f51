import { toIso } from "@citrine/core/time";

import { workplaceOf } from "../businesses/access.js";
import { requireKnownBusiness } from "../businesses/readBusiness.js";
import { mediaUrl } from "../media/urls.js";
import { loadOwnMember } from "./access.js";
import { findTeam } from "./queries.js";

/** A member's account, invite and time off are for the owner and for that member. */
export const presentMember = (context, { userId, timeOff, avatarId, inviteExpiresAt, ...member }) => {
  const viewer = workplaceOf(context.user, member.businessId);
  const isInsider = viewer?.isOwner || viewer?.staffId === member.id;
  return {
    ...member,
    avatarUrl: mediaUrl(context, avatarId),
    ...(isInsider && {
      userId,
      invitedUntil: inviteExpiresAt > context.now ? inviteExpiresAt : null,
      timeOff: timeOff.map(([start, end]) => ({ start: toIso(start), end: toIso(end) })),
    }),
  };
};

export const listTeam = async (context, businessId) => {
  await requireKnownBusiness(context, businessId);
  return { items: (await findTeam(context.db, { businessId })).map((member) => presentMember(context, member)) };
};

export const readMember = async (context, staffId) => presentMember(context, await loadOwnMember(context, staffId));
