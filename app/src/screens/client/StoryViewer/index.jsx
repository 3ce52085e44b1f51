import { useBusinessStoriesQuery, useStoriesQuery } from "../../../api/posts";
import { LoadedScreen, Skeleton } from "../../../components";
import { useI18n } from "../../../hooks";
import Unavailable from "../Post/Unavailable";
import StoryPlayer from "./StoryPlayer";

/** Params: `{businessId, storyId?, playAll?}`. With `playAll`, playback continues with the next followed account. */
const StoryViewer = ({ route }) => {
  const { businessId, storyId, playAll = false } = route.params;
  const { t } = useI18n();
  const followedQuery = useStoriesQuery(undefined, { skip: !playAll });
  const businessQuery = useBusinessStoriesQuery(businessId, { skip: playAll });
  const query = playAll ? followedQuery : businessQuery;

  if (query.error?.code === "not_found") return <Unavailable kind="story" />;
  return (
    <LoadedScreen title={t("posts.titles.story")} query={query} placeholder={<Skeleton shape="post" cards={1} />}>
      {({ items }) => <StoryPlayer stories={items} businessId={businessId} storyId={storyId} />}
    </LoadedScreen>
  );
};

export default StoryViewer;
