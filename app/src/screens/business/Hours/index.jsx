import { useMemberQuery, useTeamQuery } from "../../../api/team";
import { LoadedScreen } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import HoursForm from "./HoursForm";

const Hours = ({ route }) => {
  const { t } = useI18n();
  const queries = [useMemberQuery(route.params.staffId), useTeamQuery(useWorkplace().businessId)];
  return (
    <LoadedScreen title={t("hours.title")} query={queries}>
      {(member, team) => <HoursForm member={member} team={team.items} />}
    </LoadedScreen>
  );
};

export default Hours;
