import { useUnreadNoticesQuery } from "../api/notifications";
import { useI18n } from "./useI18n";
import { useSideId } from "./useSession";

/** `{count, label}`: the current side's unread notice count, and the accessibility label of the control that shows it. */
export const useUnreadBadge = () => {
  const { t } = useI18n();
  const sideId = useSideId();
  // Every tab header mounts this hook, and socket events already keep the count current.
  const { data } = useUnreadNoticesQuery(undefined, { refetchOnMountOrArgChange: false });
  const count = data?.countBySide[sideId] ?? 0;
  return { count, label: count > 0 ? t("notifications.badgeLabel", { count }) : t("tabs.Notifications") };
};
