import { useServicesQuery } from "../../../api/services";
import { useMemberQuery } from "../../../api/team";
import { LoadedScreen } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import EditMember from "./EditMember";
import NewMember from "./NewMember";

const Member = ({ route }) => {
  const { t } = useI18n();
  const workplace = useWorkplace();
  const staffId = route.params?.staffId;
  // Someone new starts with the owner's hours.
  const queries = [useMemberQuery(staffId ?? workplace.staffId), useServicesQuery(workplace.businessId)];

  return (
    <LoadedScreen title={t(staffId ? "team.member" : "team.newMember")} query={queries}>
      {(member, { items }) => {
        const services = items.filter(({ active }) => active);
        return staffId ? (
          <EditMember member={member} services={services} />
        ) : (
          <NewMember weeklyHours={member.weeklyHours} services={services} />
        );
      }}
    </LoadedScreen>
  );
};

export default Member;
