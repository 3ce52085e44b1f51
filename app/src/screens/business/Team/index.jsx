import { useTeamQuery } from "../../../api/team";
import { AffectedBanner, EmptyState, IconButton, PagedList, Screen } from "../../../components";
import { useAffectedCount, useI18n, useWorkplace } from "../../../hooks";
import MemberCard from "./MemberCard";

const Team = ({ navigation }) => {
  const { t } = useI18n();
  const team = useTeamQuery(useWorkplace().businessId);
  const hasAffected = useAffectedCount() > 0;
  const add = () => navigation.navigate("Member");

  const firstColleague = (
    <EmptyState
      icon="people-outline"
      title={t("team.alone")}
      message={t("team.aloneHint")}
      action={{ title: t("team.addColleague"), icon: "person-add-outline", onPress: add }}
    />
  );

  return (
    <Screen
      title={t("team.title")}
      actions={<IconButton onDark icon="add" label={t("team.add")} onPress={add} />}
      scroll={false}
    >
      <PagedList
        query={team}
        header={hasAffected && <AffectedBanner />}
        renderItem={(member) => (
          <MemberCard member={member} onPress={() => navigation.navigate("Member", { staffId: member.id })} />
        )}
        ListFooterComponent={team.data?.items.length === 1 ? firstColleague : null}
      />
    </Screen>
  );
};

export default Team;
