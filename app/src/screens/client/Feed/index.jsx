import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { View } from "react-native";

import { EmptyState, PagedList, Screen } from "../../../components";
import { useAction, useI18n } from "../../../hooks";
import { space } from "../../../theme";
import PostCard from "../Post/PostCard";
import StoryTray from "./StoryTray";
import { styles } from "./styles";
import { useFeed } from "./useFeed";

const renderPost = (post) => (
  <View style={styles.post}>
    <PostCard post={post} />
  </View>
);

const Feed = ({ navigation }) => {
  const { t } = useI18n();
  const { postsQuery, stories, refreshFeed, handleScroll } = useFeed();
  const [pullToRefresh, isRefreshing] = useAction(refreshFeed);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <Screen title={t("tabs.Feed")} scroll={false}>
      <PagedList
        ref={listRef}
        query={postsQuery}
        columns={1}
        gap={space.card}
        renderItem={renderPost}
        skeletonShape="post"
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        ListHeaderComponent={<StoryTray stories={stories} />}
        ListHeaderComponentStyle={styles.listHeader}
        contentContainerStyle={styles.listContent}
        onRefresh={pullToRefresh}
        refreshing={isRefreshing}
        onScroll={handleScroll}
        empty={
          <EmptyState
            icon="images-outline"
            title={t("feed.empty")}
            action={{
              title: t("feed.discover"),
              icon: "compass-outline",
              onPress: () => navigation.navigate("Discover"),
            }}
          />
        }
      />
    </Screen>
  );
};

export default Feed;
