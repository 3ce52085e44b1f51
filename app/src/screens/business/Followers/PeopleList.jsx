import { EmptyState, PagedList, Text } from "../../../components";
import { useI18n, useIsOnline } from "../../../hooks";

/** A list whose rows have buttons that write. Offline, it says why they are disabled. `empty` is EmptyState's props. */
const PeopleList = ({ empty, ...list }) => {
  const { t } = useI18n();
  const offlineReason = useIsOnline() ? null : (
    <Text variant="small" centered>
      {t("followers.needsNetwork")}
    </Text>
  );
  return <PagedList header={offlineReason} empty={<EmptyState {...empty} />} {...list} />;
};

export default PeopleList;
