import { useI18n } from "../../../hooks";
import TextField from "../TextField/TextField";

/** A client's name and phone. Autofill is off, since it would offer the owner's own. */
const ClientFields = ({ form }) => {
  const { t } = useI18n();
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t("clients.fields.name")}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="phone"
        label={t("clients.fields.phone")}
        placeholder={t("clients.optional")}
        icon="call-outline"
        inputMode="tel"
        autoComplete="off"
      />
    </>
  );
};

export default ClientFields;
