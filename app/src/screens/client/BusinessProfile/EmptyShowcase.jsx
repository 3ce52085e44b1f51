import { EmptyState } from "../../../components";
import { useI18n } from "../../../hooks";

const ICONS_BY_REASON = {
  noPosts: "images-outline",
  private: "lock-closed-outline",
  pending: "lock-closed-outline",
  unavailable: "eye-off-outline",
};

const getReason = ({ isPrivate, followStatus, blocked }, isLocked) => {
  if (!isLocked) return "noPosts";
  // Locked for a reason that following would not change: a block, or the user's own report.
  if (blocked || !isPrivate || followStatus === "active") return "unavailable";
  return followStatus === "pending" ? "pending" : "private";
};

/** Explains why a showcase has no posts for this user. */
const EmptyShowcase = ({ business, isLocked }) => {
  const { t } = useI18n();
  const reason = getReason(business, isLocked);
  return (
    <EmptyState
      icon={ICONS_BY_REASON[reason]}
      title={t(`posts.emptyShowcase.${reason}.title`)}
      message={t(`posts.emptyShowcase.${reason}.message`)}
    />
  );
};

export default EmptyShowcase;
