import { toMs } from "@citrine/core/time";

export const isExpired = ({ expiresAt }, now) => Boolean(expiresAt) && toMs(expiresAt) <= now;

/**
 * Groups the unexpired `stories`, given newest first, into `{businessId, author, stories, hasUnseen}`.
 * Groups with unseen stories come first, then the most recent. Within a group, stories are oldest first.
 */
export const groupStories = (stories, now) => {
  const groupsByBusinessId = new Map();
  for (const story of stories) {
    if (isExpired(story, now)) continue;
    const { authorBusinessId: businessId, author } = story;
    const group = groupsByBusinessId.get(businessId) ?? { businessId, author, stories: [], hasUnseen: false };
    group.stories.unshift(story);
    group.hasUnseen ||= !story.seen;
    groupsByBusinessId.set(businessId, group);
  }
  const groups = [...groupsByBusinessId.values()];
  return [...groups.filter(({ hasUnseen }) => hasUnseen), ...groups.filter(({ hasUnseen }) => !hasUnseen)];
};
