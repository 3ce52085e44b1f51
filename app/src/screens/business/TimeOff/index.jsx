import { useTeamQuery, useTimeOffQuery } from "../../../api/team";
import { AffectedBanner, EmptyState, IconButton, PagedList, Screen } from "../../../components";
import { useAffectedCount, useI18n, useWorkplace } from "../../../hooks";
import TimeOffCard from "./TimeOffCard";

/** One member's coming time off, or without a `staffId` everyone's. Both list the days when the business closes. */
const TimeOff = ({ navigation, route }) => {
  const { t } = useI18n();
  const { businessId } = useWorkplace();
  const staffId = route.params?.staffId;
  const timeOff = useTimeOffQuery({ businessId, staffId });
  const team = useTeamQuery(businessId).data?.items ?? [];
  const hasAffected = useAffectedCount() > 0;
  const memberWith = (wanted) => team.find(({ id }) => id === wanted);
  const add = () => navigation.navigate("AddTimeOff", { staffId });

  return (
    <Screen
      title={t("timeOff.title")}
      subtitle={memberWith(staffId)?.name}
      actions={<IconButton onDark icon="add" label={t("timeOff.add")} onPress={add} />}
      scroll={false}
    >
      <PagedList
        query={timeOff}
        header={hasAffected && <AffectedBanner />}
        renderItem={(period) => <TimeOffCard period={period} member={memberWith(period.staffId)} />}
        empty={
          <EmptyState
            icon="airplane-outline"
            title={t("timeOff.none")}
            message={t("timeOff.noneHint")}
            action={{ title: t("timeOff.plan"), icon: "add", onPress: add }}
          />
        }
      />
    </Screen>
  );
};

export default TimeOff;
