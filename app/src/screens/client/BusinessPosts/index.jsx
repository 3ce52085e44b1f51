import { useBusinessQuery } from "../../../api/businesses";
import { useBusinessPostsInfiniteQuery } from "../../../api/posts";
import { PostGrid, Screen } from "../../../components";
import { useI18n } from "../../../hooks";
import EmptyShowcase from "../BusinessProfile/EmptyShowcase";

/** Every post of a business. Params: `{businessId}`. */
const BusinessPosts = ({ route }) => {
  const { businessId } = route.params;
  const { t } = useI18n();
  const business = useBusinessQuery(businessId).currentData;
  const postsQuery = useBusinessPostsInfiniteQuery(businessId);
  const isLocked = postsQuery.currentData?.pages[0].locked;

  return (
    <Screen title={t("tabs.Showcase")} subtitle={business?.name} scroll={false}>
      <PostGrid
        query={postsQuery}
        empty={business ? <EmptyShowcase business={business} isLocked={isLocked} /> : null}
      />
    </Screen>
  );
};

export default BusinessPosts;
