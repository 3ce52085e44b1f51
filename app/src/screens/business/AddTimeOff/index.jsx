import { timeOffIn } from "@citrine/core/schemas/team";
import { toIso } from "@citrine/core/time";

import { useAddTimeOffMutation, useTeamQuery } from "../../../api/team";
import { Banner, FormScreen, LoadedScreen } from "../../../components";
import { useCreate, useFinishChange, useI18n, useSchemaForm, useToday, useWorkplace } from "../../../hooks";
import WhenFields from "./WhenFields";
import WhoField from "./WhoField";

const AddTimeOff = ({ route }) => {
  const { t } = useI18n();
  const { businessId, timezone } = useWorkplace();
  const today = useToday(timezone);
  const teamQuery = useTeamQuery(businessId);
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
    <LoadedScreen title={t("timeOff.add")} query={teamQuery}>
      {(team) => (
        <FormScreen title={t("timeOff.add")} form={form}>
          <WhoField form={form} team={team.items} />
          <WhenFields form={form} today={today} />
          <Banner message={t("timeOff.nothingCancelled")} />
        </FormScreen>
      )}
    </LoadedScreen>
  );
};

export default AddTimeOff;
