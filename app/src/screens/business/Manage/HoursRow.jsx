import { useNavigation } from "@react-navigation/native";

import { Avatar, ListRow } from "../../../components";
import { useI18n, useOverlays, useWorkplace } from "../../../hooks";
import { wordWeek } from "../../../utils/week";

/** Hours belong to a person, so in a team it first asks whose. */
const HoursRow = ({ team = [] }) => {
  const i18n = useI18n();
  const { t } = i18n;
  const navigation = useNavigation();
  const { choose } = useOverlays();
  const workplace = useWorkplace();
  const options = team.map((member) => ({
    value: member.id,
    leading: <Avatar name={member.name} url={member.avatarUrl} size={36} />,
    title: member.name,
    detail: wordWeek(i18n, member.weeklyHours),
  }));
  const isTeam = options.length > 1;

  const open = async () => {
    const staffId = isTeam ? await choose({ title: t("manage.whoseHours"), options }) : workplace.staffId;
    if (staffId) navigation.navigate("Hours", { staffId });
  };

  return (
    <ListRow
      icon="time-outline"
      title={t("hours.title")}
      detail={isTeam ? t("manage.hoursHint") : options[0]?.detail}
      onPress={open}
    />
  );
};

export default HoursRow;
