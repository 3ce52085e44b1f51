import { Avatar, ListCard, Pill } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import { wordWeek } from "../../../utils/week";

const STANDING_LOOKS = {
  owner: { tone: "info", icon: "key" },
  joined: { tone: "success", icon: "checkmark-circle" },
  invited: { tone: "warning", icon: "hourglass" },
  uninvited: { tone: "info", icon: "phone-portrait-outline" },
};

const standingOf = ({ id, userId, invitedUntil }, ownStaffId) => {
  if (userId) return id === ownStaffId ? "owner" : "joined";
  return invitedUntil ? "invited" : "uninvited";
};

const MemberCard = ({ member, onPress }) => {
  const i18n = useI18n();
  const standing = standingOf(member, useWorkplace().staffId);
  return (
    <ListCard
      leading={<Avatar name={member.name} url={member.avatarUrl} size={56} />}
      title={member.name}
      detail={member.serviceIds.length > 0 ? wordWeek(i18n, member.weeklyHours) : i18n.t("team.offersNothing")}
      onPress={onPress}
    >
      <Pill title={i18n.t(`team.standing.${standing}`)} {...STANDING_LOOKS[standing]} />
    </ListCard>
  );
};

export default MemberCard;
