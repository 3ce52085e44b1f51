import { newMember } from "@citrine/core/schemas/team";
import { useNavigation } from "@react-navigation/native";

import { useAddMemberMutation } from "../../../api/team";
import { FormScreen, WeeklyHoursField } from "../../../components";
import { useCreate, useI18n, useSchemaForm, useWorkplace } from "../../../hooks";
import MemberFields from "./MemberFields";

const NewMember = ({ weeklyHours, services }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { businessId } = useWorkplace();
  const addMember = useCreate(useAddMemberMutation());

  const form = useSchemaForm({
    schema: newMember,
    defaultValues: { name: "", serviceIds: services.map(({ id }) => id), weeklyHours },
    save: async (member) => {
      const { id } = await addMember({ businessId, ...member });
      navigation.replace("Member", { staffId: id });
    },
  });

  return (
    <FormScreen title={t("team.newMember")} form={form} saveTitle={t("team.addToTeam")}>
      <MemberFields form={form} services={services} />
      <WeeklyHoursField form={form} name="weeklyHours" title={t("hours.title")} />
    </FormScreen>
  );
};

export default NewMember;
