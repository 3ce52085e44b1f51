import { useI18n, useIsOnline } from "../../../hooks";
import Banner from "../Banner/Banner";

/**
 * Reports the failure of a `query` that the rest of the screen works without, and refetches it when pressed.
 * Offline it renders nothing, because reconnecting refetches every query.
 */
const RetryBanner = ({ query, title }) => {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  if (!isOnline || !query.isError || query.currentData !== undefined) return null;
  return <Banner tone="warning" icon="refresh" title={title} message={t("common.retry")} onPress={query.refetch} />;
};

export default RetryBanner;
