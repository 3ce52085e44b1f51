import { useNavigation } from "@react-navigation/native";

import { useServicesQuery } from "../../../api/services";
import { useTeamQuery } from "../../../api/team";
import { ListRow, Section } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import HoursRow from "./HoursRow";

const WorkSection = () => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { businessId } = useWorkplace();
  const services = useServicesQuery(businessId).data?.items.filter(({ active }) => active);
  const team = useTeamQuery(businessId).data?.items;

  return (
    <Section title={t("manage.work")}>
      <ListRow
        icon="pricetags-outline"
        title={t("services.title")}
        detail={services && t("manage.serviceCount", { count: services.length })}
        onPress={() => navigation.navigate("Services")}
      />
      <ListRow
        icon="people-outline"
        title={t("manage.team")}
        detail={team && t("manage.teamCount", { count: team.length })}
        onPress={() => navigation.navigate("Team")}
      />
      <HoursRow team={team} />
      <ListRow
        icon="airplane-outline"
        title={t("manage.timeOff")}
        detail={t("manage.timeOffHint")}
        onPress={() => navigation.navigate("TimeOff")}
      />
    </Section>
  );
};

export default WorkSection;
