import { useCallback, useRef } from "react";

import { useFeedInfiniteQuery, useStoriesQuery } from "../../../api/posts";
import { useRefreshOnFocus } from "../../../hooks";

const TOP_THRESHOLD = 100;
// The tab gains focus as it mounts, which already refreshes it.
const QUERY_OPTIONS = { refetchOnMountOrArgChange: false };

/** The feed's queries. They refresh when the tab gains focus, unless new posts would shift a scrolled list. */
export const useFeed = () => {
  const postsQuery = useFeedInfiniteQuery(undefined, QUERY_OPTIONS);
  const storiesQuery = useStoriesQuery(undefined, QUERY_OPTIONS);
  const { refetch: refetchPosts } = postsQuery;
  const { refetch: refetchStories } = storiesQuery;
  const isAtTopRef = useRef(true);

  const refreshFeed = useCallback(
    () => Promise.all([refetchPosts({ refetchCachedPages: false }), refetchStories()]),
    [refetchPosts, refetchStories],
  );

  useRefreshOnFocus(
    useCallback(() => {
      if (isAtTopRef.current) refreshFeed();
    }, [refreshFeed]),
  );

  const handleScroll = ({ nativeEvent }) => {
    isAtTopRef.current = nativeEvent.contentOffset.y < TOP_THRESHOLD;
  };

  return {
    // The posts wait for the first load of the stories, because the tray would shift them down.
    postsQuery: storiesQuery.isLoading ? { ...postsQuery, currentData: undefined } : postsQuery,
    stories: storiesQuery.currentData?.items ?? [],
    refreshFeed,
    handleScroll,
  };
};
