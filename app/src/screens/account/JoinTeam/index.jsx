import { inviteAnswer } from "@citrine/core/schemas/team";

import { useAcceptInviteMutation } from "../../../api/team";
import { EmptyState, FormSubmit, Screen, TextField } from "../../../components";
import { useGateways, useI18n, useSchemaForm } from "../../../hooks";
import ScanButton from "./ScanButton";

const JoinTeam = ({ route }) => {
  const { t } = useI18n();
  const { haptics } = useGateways();
  const [acceptInvite] = useAcceptInviteMutation();

  const form = useSchemaForm({
    schema: inviteAnswer,
    // A link only fills the code in: opening one must not be enough to join a stranger's team.
    defaultValues: { code: route.params?.code ?? "" },
    save: async (answer) => {
      await acceptInvite(answer).unwrap();
      haptics.success();
    },
  });

  const joinWith = (code) => {
    form.setValue("code", code);
    return form.submit();
  };

  return (
    <Screen title={t("invites.joinTitle")} narrow footer={<FormSubmit form={form} title={t("invites.join")} />}>
      <EmptyState icon="people-outline" title={t("invites.joinHeading")} message={t("invites.joinHint")} />
      <TextField
        form={form}
        name="code"
        label={t("invites.code")}
        icon="key-outline"
        placeholder="XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <ScanButton onCode={joinWith} />
    </Screen>
  );
};

export default JoinTeam;
