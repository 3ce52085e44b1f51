import { useMutedBusinessesInfiniteQuery } from "../../../api/follows";
import { EditableList, Screen } from "../../../components";
import { useI18n } from "../../../hooks";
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
  return (
    <Screen title={t("following.mutedTitle")} scroll={false}>
      <EditableList
        query={query}
        keyOf={({ businessId }) => businessId}
        renderItem={renderAccount}
        empty={{ icon: "volume-mute-outline", title: t("following.mutedEmpty"), message: t("following.mutedHint") }}
      />
    </Screen>
  );
};

export default MutedAccounts;
