import { useBusinessQuery } from "../../../api/businesses";
import { useBusinessPostsInfiniteQuery, useBusinessStoriesQuery } from "../../../api/posts";
import {
  EmptyState,
  IconButton,
  Loaded,
  NotificationsButton,
  PostGrid,
  Screen,
  Skeleton,
  Text,
} from "../../../components";
import { useI18n, useOverlays, useWorkplace } from "../../../hooks";
import AudienceCard from "./AudienceCard";
import DraftList from "./DraftList";
import StoryStrip from "./StoryStrip";

const KIND_ICONS = { post: "images-outline", story: "time-outline" };

const Showcase = ({ navigation }) => {
  const { t } = useI18n();
  const { choose } = useOverlays();
  const { businessId } = useWorkplace();
  const businessQuery = useBusinessQuery(businessId);
  const storiesQuery = useBusinessStoriesQuery(businessId);
  const postsQuery = useBusinessPostsInfiniteQuery(businessId);
  const refetchAll = () => Promise.all([businessQuery, storiesQuery, postsQuery].map(({ refetch }) => refetch()));

  const openComposer = (kind) => navigation.navigate("NewPost", { kind });
  const chooseKind = async () => {
    const options = Object.entries(KIND_ICONS).map(([kind, icon]) => ({
      value: kind,
      icon,
      title: t(`composer.${kind}.title`),
      detail: t(`composer.${kind}.hint`),
    }));
    const chosenKind = await choose({ title: t("showcase.create"), options });
    if (chosenKind) openComposer(chosenKind);
  };

  return (
    <Screen
      title={t("tabs.Showcase")}
      actions={
        <>
          <NotificationsButton />
          <IconButton onDark icon="add" label={t("showcase.create")} onPress={chooseKind} />
        </>
      }
      scroll={false}
    >
      <PostGrid
        query={{ ...postsQuery, refetch: refetchAll }}
        header={
          <>
            <DraftList businessId={businessId} />
            {/* Until the posts have loaded, the grid's skeleton or error stands for the whole screen. */}
            {postsQuery.currentData ? (
              <>
                <Loaded query={[businessQuery, storiesQuery]} placeholder={<Skeleton cards={2} />}>
                  {(business, stories) => (
                    <>
                      <AudienceCard business={business} />
                      <StoryStrip stories={stories.items} onAdd={() => openComposer("story")} />
                    </>
                  )}
                </Loaded>
                <Text role="heading" aria-level={2} variant="overline">
                  {t("showcase.posts")}
                </Text>
              </>
            ) : null}
          </>
        }
        empty={
          <EmptyState
            icon="images-outline"
            title={t("showcase.empty")}
            message={t("showcase.emptyHint")}
            action={{ title: t("showcase.firstPost"), icon: "add", onPress: () => openComposer("post") }}
          />
        }
      />
    </Screen>
  );
};

export default Showcase;
