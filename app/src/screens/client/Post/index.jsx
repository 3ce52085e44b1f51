import { usePostQuery } from "../../../api/posts";
import { Loaded, Screen, Skeleton } from "../../../components";
import { useI18n, useNow } from "../../../hooks";
import { isExpired } from "../../../utils/stories";
import PostCard from "./PostCard";
import Unavailable from "./Unavailable";

/** Params: `{postId}`. */
const Post = ({ navigation, route }) => {
  const { t } = useI18n();
  const now = useNow();
  const query = usePostQuery(route.params.postId);
  const post = query.currentData;

  if (post === null || query.error?.code === "not_found") return <Unavailable kind="post" />;
  if (post && isExpired(post, now)) return <Unavailable kind="story" />;
  return (
    <Screen title={t(`posts.titles.${post?.kind ?? "post"}`)} narrow>
      <Loaded query={query} placeholder={<Skeleton shape="post" cards={1} />}>
        {() => <PostCard post={post} isExpanded onRemoved={navigation.goBack} />}
      </Loaded>
    </Screen>
  );
};

export default Post;
