import { useTeamQuery } from "../../../api/team";
import { Avatar, IconButton } from "../../../components";
import { useI18n, useOverlays, useWorkplace } from "../../../hooks";

/** Lets the owner choose whose week is shown. Hidden when there is nobody else to choose. */
const MemberButton = ({ staffId, onChange }) => {
  const { t } = useI18n();
  const { choose } = useOverlays();
  const team = useTeamQuery(useWorkplace().businessId).currentData?.items ?? [];
  if (team.every(({ id }) => id === staffId)) return null;

  const pickMember = async () => {
    const options = team.map(({ id, name, avatarUrl }) => ({
      value: id,
      title: name,
      leading: <Avatar name={name} url={avatarUrl} size={36} />,
    }));
    const pickedId = await choose({ title: t("placement.member"), options, selected: staffId });
    if (pickedId) onChange(pickedId);
  };

  return <IconButton onDark icon="people-outline" label={t("agendaWeek.changeMember")} onPress={pickMember} />;
};

export default MemberButton;
