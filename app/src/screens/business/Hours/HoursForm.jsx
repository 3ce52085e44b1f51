import { memberChange } from "@citrine/core/schemas/team";
import { useWatch } from "react-hook-form";

import { useChangeMemberMutation } from "../../../api/team";
import { Avatar, Button, FormScreen, WeeklyHoursField } from "../../../components";
import { useFinishChange, useI18n, useOverlays, useSchemaForm } from "../../../hooks";
import { wordWeek } from "../../../utils/week";

const HoursForm = ({ member, team }) => {
  const i18n = useI18n();
  const { t } = i18n;
  const { choose } = useOverlays();
  const finish = useFinishChange();
  const [changeMember] = useChangeMemberMutation();
  const colleagues = team.filter(({ id, weeklyHours }) => id !== member.id && weeklyHours.length > 0);

  const form = useSchemaForm({
    schema: memberChange,
    defaultValues: { weeklyHours: member.weeklyHours },
    save: async (changes) => finish(await changeMember({ staffId: member.id, ...changes }).unwrap(), t("hours.saved")),
  });
  const week = useWatch({ control: form.control, name: "weeklyHours" });

  const borrow = async () => {
    const options = colleagues.map(({ id, name, avatarUrl, weeklyHours }) => ({
      value: id,
      leading: <Avatar name={name} url={avatarUrl} size={36} />,
      title: name,
      detail: wordWeek(i18n, weeklyHours),
    }));
    const staffId = await choose({ title: t("hours.borrow"), options });
    const colleague = colleagues.find(({ id }) => id === staffId);
    if (colleague) form.setValue("weeklyHours", colleague.weeklyHours, { shouldDirty: true });
  };

  return (
    <FormScreen title={t("hours.title")} subtitle={member.name} form={form}>
      <WeeklyHoursField form={form} name="weeklyHours" title={wordWeek(i18n, week)} />
      {colleagues.length > 0 ? (
        <Button variant="outline" icon="people-outline" title={t("hours.borrow")} onPress={borrow} />
      ) : null}
    </FormScreen>
  );
};

export default HoursForm;
