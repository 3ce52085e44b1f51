import { useNavigation } from "@react-navigation/native";

import { Button, Card, Column, Grid, Loaded, PostTile, Skeleton, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { space } from "../../../theme";
import EmptyShowcase from "./EmptyShowcase";

const PREVIEW_POST_COUNT = 9;
const COLUMN_COUNT = 3;

/** The latest posts of a `businessPosts` query. The rest are on the BusinessPosts screen. */
const ShowcaseSection = ({ business, query }) => {
  const { t } = useI18n();
  const navigation = useNavigation();

  const renderFirstPage = ({ pages: [{ items: posts, locked }] }) =>
    posts.length === 0 ? (
      <Card flush>
        <EmptyShowcase business={business} isLocked={locked} />
      </Card>
    ) : (
      <>
        <Grid columns={COLUMN_COUNT} gap={space.hair}>
          {posts.slice(0, PREVIEW_POST_COUNT).map((post) => (
            <PostTile key={post.id} post={post} />
          ))}
        </Grid>
        {posts.length > PREVIEW_POST_COUNT ? (
          <Button
            variant="outline"
            icon="grid-outline"
            title={t("posts.seeAll")}
            onPress={() => navigation.navigate("BusinessPosts", { businessId: business.id })}
          />
        ) : null}
      </>
    );

  return (
    <Column>
      <Text role="heading" aria-level={2} variant="overline">
        {t("tabs.Showcase")}
      </Text>
      <Loaded
        query={query}
        placeholder={<Skeleton shape="thumbnail" cards={1} columns={COLUMN_COUNT} gap={space.hair} />}
      >
        {renderFirstPage}
      </Loaded>
    </Column>
  );
};

export default ShowcaseSection;
