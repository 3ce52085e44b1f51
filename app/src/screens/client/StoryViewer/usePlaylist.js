import { useState } from "react";

/** An account starts at its first unseen story, or at its first story when all are seen. */
const getEntryStory = (stories) => stories.find(({ seen }) => !seen) ?? stories[0];

/**
 * The playback position in the story `groups`, starting at `storyId` or else at the account `businessId`.
 * The order is fixed on mount, because viewing a story reorders `groups`. A story that leaves `groups` is skipped.
 * `story` is undefined after the last one, and `hasStarted` is false when there was nothing to play.
 */
export const usePlaylist = (groups, { businessId, storyId }) => {
  const stories = groups.flatMap((group) => group.stories);
  const [indexById] = useState(() => new Map(stories.map(({ id }, index) => [id, index])));
  const getIndex = (story) => (story ? indexById.get(story.id) : indexById.size);

  const playlist = stories
    .filter(({ id }) => indexById.has(id))
    .sort((first, second) => getIndex(first) - getIndex(second));
  const getAccountStories = (accountId) => playlist.filter(({ authorBusinessId }) => authorBusinessId === accountId);

  const [startIndex] = useState(() =>
    getIndex(playlist.find(({ id }) => id === storyId) ?? getEntryStory(getAccountStories(businessId))),
  );
  const [index, setIndex] = useState(startIndex);
  const [story, followingStory] = playlist.filter((candidate) => getIndex(candidate) >= index);
  const previousStory = playlist.findLast((candidate) => getIndex(candidate) < index);

  const isLastOfAccount = followingStory && followingStory.authorBusinessId !== story.authorBusinessId;
  const nextStory = isLastOfAccount
    ? getEntryStory(getAccountStories(followingStory.authorBusinessId))
    : followingStory;

  return {
    hasStarted: startIndex < indexById.size,
    story,
    nextStory,
    accountStories: getAccountStories(story?.authorBusinessId),
    showNext: () => setIndex(getIndex(nextStory)),
    showPrevious: () => setIndex(getIndex(previousStory ?? story)),
  };
};
