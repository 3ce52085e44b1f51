import { memberChange } from "@citrine/core/schemas/team";
import { useNavigation } from "@react-navigation/native";

import { useChangeMemberMutation } from "../../../api/team";
import { FormScreen, ListRow, Section } from "../../../components";
import { useFinishChange, useI18n, useSchemaForm, useWorkplace } from "../../../hooks";
import MemberCard from "../Team/MemberCard";
import InviteRow from "./InviteRow";
import MemberFields from "./MemberFields";
import RemoveButton from "./RemoveButton";

const EditMember = ({ member, services }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const finish = useFinishChange();
  const [changeMember] = useChangeMemberMutation();
  const { id: staffId, name, serviceIds } = member;
  const isOwner = staffId === useWorkplace().staffId;

  const form = useSchemaForm({
    schema: memberChange,
    defaultValues: { name, serviceIds },
    save: async (changes) => finish(await changeMember({ staffId, ...changes }).unwrap(), t("team.saved")),
  });

  return (
    <FormScreen title={t("team.member")} form={form}>
      <MemberCard member={member} />
      <Section>
        {member.userId ? null : <InviteRow member={member} />}
        <ListRow
          icon="time-outline"
          title={t("hours.title")}
          detail={t("team.hoursHint")}
          onPress={() => navigation.navigate("Hours", { staffId })}
        />
        <ListRow
          icon="airplane-outline"
          title={t("timeOff.title")}
          detail={t("team.timeOffHint")}
          onPress={() => navigation.navigate("TimeOff", { staffId })}
        />
      </Section>
      <MemberFields form={form} services={services} />
      {isOwner ? null : <RemoveButton member={member} onConfirmed={form.reset} />}
    </FormScreen>
  );
};

export default EditMember;
