import { useMutedBusinessesInfiniteQuery } from "../../../api/follows";
import { EmptyState, PagedList, Screen, Text } from "../../../components";
import { useI18n, useIsOnline } from "../../../hooks";
import AccountCard from "../Following/AccountCard";
import UnmuteButton from "./UnmuteButton";

const renderAccount = (account) => (
  <AccountCard account={account}>
    <UnmuteButton account={account} />
  </AccountCard>
);

const MutedAccounts = () => {
  const { t } = useI18n();
  const query = useMutedBusinessesInfiniteQuery();
  const offlineReason = useIsOnline() ? null : (
    <Text variant="small" centered>
      {t("common.needsNetworkToEdit")}
    </Text>
  );
  return (
    <Screen title={t("following.mutedTitle")} scroll={false}>
      <PagedList
        query={query}
        header={offlineReason}
        keyOf={({ businessId }) => businessId}
        renderItem={renderAccount}
        empty={
          <EmptyState icon="volume-mute-outline" title={t("following.mutedEmpty")} message={t("following.mutedHint")} />
        }
      />
    </Screen>
  );
};

export default MutedAccounts;
