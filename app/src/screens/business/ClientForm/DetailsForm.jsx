import { displayPhone } from "@citrine/core/contact";
import { newClient, withPhoneOf } from "@citrine/core/schemas/clients";

import { ClientFields, FormScreen, TextField } from "../../../components";
import { useI18n, useSchemaForm, useWorkplace } from "../../../hooks";
import SharedPhoneNote from "./SharedPhoneNote";

const DetailsForm = ({ title, client: { id, name, phone, email, notes }, save }) => {
  const { t } = useI18n();
  const form = useSchemaForm({
    schema: withPhoneOf(useWorkplace().country, newClient),
    defaultValues: { name, phone: displayPhone(phone ?? ""), email: email ?? "", notes: notes ?? "" },
    save,
  });

  return (
    <FormScreen title={title} form={form}>
      <ClientFields form={form} />
      <SharedPhoneNote form={form} exceptId={id} />
      <TextField
        form={form}
        name="email"
        label={t("clients.fields.email")}
        placeholder={t("clients.optional")}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="notes"
        label={t("clients.fields.notes")}
        placeholder={t("clients.notesExample")}
        hint={t("clients.notesHint")}
        icon="document-text-outline"
        multiline
      />
    </FormScreen>
  );
};

export default DetailsForm;
