import { useFollowedBusinessesInfiniteQuery } from "../../../api/follows";
import { EmptyState, PagedList, Screen } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import FollowButton from "../../client/BusinessProfile/FollowButton";
import AccountCard from "./AccountCard";

const renderAccount = (account) => (
  <AccountCard account={account}>
    <FollowButton
      businessId={account.businessId}
      name={account.name}
      isPrivate={account.isPrivate}
      followStatus={account.status}
    />
  </AccountCard>
);

const Following = ({ navigation }) => {
  const { t } = useI18n();
  const query = useFollowedBusinessesInfiniteQuery();
  const hasDiscoverTab = !useWorkplace();
  const discoverAction = {
    title: t("feed.discover"),
    icon: "compass-outline",
    onPress: () => navigation.popTo("Home", { screen: "Discover" }),
  };

  return (
    <Screen title={t("following.title")} scroll={false}>
      <PagedList
        query={query}
        keyOf={({ businessId }) => businessId}
        renderItem={renderAccount}
        empty={
          <EmptyState
            icon="heart-outline"
            title={t("following.empty")}
            action={hasDiscoverTab ? discoverAction : undefined}
          />
        }
      />
    </Screen>
  );
};

export default Following;
