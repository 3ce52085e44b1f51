import { useNavigation } from "@react-navigation/native";

import { useI18n, useIsInTabs } from "../../../hooks";
import Skeleton from "../../atoms/Skeleton/Skeleton";
import EmptyState from "../EmptyState/EmptyState";

const isGone = (error) => error?.code === "not_found" || error?.code === "forbidden";

/**
 * Calls `children` with the data of a `query`, or of a list of them, once all have it. Until then it shows a skeleton,
 * or what went wrong. Data in hand stays on show when a refresh fails, unless the server says that it is gone.
 */
const Loaded = ({ query, placeholder = <Skeleton />, children }) => {
  const { t, wordError } = useI18n();
  const navigation = useNavigation();
  const isInTabs = useIsInTabs();
  const queries = [query].flat();

  if (queries.some(({ error }) => isGone(error))) {
    const back = isInTabs ? undefined : { title: t("common.back"), variant: "outline", onPress: navigation.goBack };
    return <EmptyState icon="leaf-outline" title={t("common.gone")} message={t("errors.not_found")} action={back} />;
  }

  const missing = queries.filter(({ currentData }) => currentData === undefined);
  if (missing.length === 0) return children(...queries.map(({ currentData }) => currentData));

  const failed = missing.filter(({ error, isFetching }) => error && !isFetching);
  if (failed.length === 0) return placeholder;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t("common.loadFailed")}
      message={wordError(failed[0].error)}
      action={{ title: t("common.retry"), icon: "refresh", onPress: () => failed.forEach(({ refetch }) => refetch()) }}
    />
  );
};

export default Loaded;
