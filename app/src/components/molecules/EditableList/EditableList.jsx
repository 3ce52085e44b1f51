import { useI18n, useIsOnline } from "../../../hooks";
import EmptyState from "../EmptyState/EmptyState";
import OfflineHint from "../OfflineHint/OfflineHint";
import PagedList from "../PagedList/PagedList";

/** A `PagedList` whose rows have buttons that write to the server. `empty` is the props of `EmptyState`. */
const EditableList = ({ empty, ...listProps }) => {
  const { t } = useI18n();
  // `PagedList` pads any header element, even one that renders nothing.
  const header = useIsOnline() ? null : <OfflineHint message={t("common.needsNetworkToEdit")} />;
  return <PagedList header={header} empty={<EmptyState {...empty} />} {...listProps} />;
};

export default EditableList;
