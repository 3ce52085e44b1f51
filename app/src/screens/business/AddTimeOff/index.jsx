import { timeOffIn } from "@citrine/core/schemas/team";
import { toIso } from "@citrine/core/time";

import { useAddTimeOffMutation } from "../../../api/team";
import { Banner, FormScreen } from "../../../components";
import { useCreate, useFinishChange, useI18n, useSchemaForm, useToday, useWorkplace } from "../../../hooks";
import WhenFields from "./WhenFields";
import WhoField from "./WhoField";

const AddTimeOff = ({ route }) => {
  const { t } = useI18n();
  const { businessId, timezone } = useWorkplace();
  const today = useToday(timezone);
  const finish = useFinishChange();
  const addTimeOff = useCreate(useAddTimeOffMutation());

  const form = useSchemaForm({
    schema: timeOffIn(timezone),
    defaultValues: {
      staffId: route.params?.staffId ?? null,
      wholeDays: true,
      firstDate: today,
      lastDate: today,
      start: "09:00",
      end: "14:00",
    },
    save: async ({ staffId, start, end }) =>
      finish(await addTimeOff({ businessId, staffId, start: toIso(start), end: toIso(end) }), t("timeOff.saved")),
  });

  return (
    <FormScreen title={t("timeOff.add")} form={form}>
      <WhoField form={form} />
      <WhenFields form={form} today={today} />
      <Banner message={t("timeOff.nothingCancelled")} />
    </FormScreen>
  );
};

export default AddTimeOff;
