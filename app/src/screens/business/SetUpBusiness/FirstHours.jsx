import { firstHours } from "@citrine/core/schemas/businesses";
import { useFormState } from "react-hook-form";

import { useChangeMemberMutation } from "../../../api/team";
import { Banner, FormScreen, Text, WeeklyHoursField } from "../../../components";
import { useI18n, useSchemaForm } from "../../../hooks";
import { hoursToOpenWith, withDays } from "../../../utils/week";
import { progressAt } from "./progress";

const WEEKDAYS = withDays([], [1, 2, 3, 4, 5], hoursToOpenWith([], 1));
const USUAL_WEEK = withDays(WEEKDAYS, [6], [{ start: "09:00", end: "14:00" }]);

const FirstHours = ({ member, onSaved }) => {
  const { t } = useI18n();
  const [changeMember] = useChangeMemberMutation();

  const form = useSchemaForm({
    schema: firstHours,
    defaultValues: { weeklyHours: USUAL_WEEK },
    save: async (hours) => {
      await changeMember({ staffId: member.id, ...hours }).unwrap();
      await onSaved();
    },
  });
  const { errors } = useFormState({ control: form.control });

  return (
    <FormScreen
      form={form}
      title={t("hours.title")}
      subtitle={member.name}
      progress={progressAt("hours")}
      saveTitle={t("setup.openForBookings")}
    >
      <Text variant="muted">{t("setup.hoursHint")}</Text>
      {errors.weeklyHours?.message === "required" ? <Banner tone="danger" message={t("setup.noDays")} /> : null}
      <WeeklyHoursField form={form} name="weeklyHours" />
    </FormScreen>
  );
};

export default FirstHours;
