import { CountryField, TextField } from "../../../components";
import { useI18n } from "../../../hooks";

export const INPUTS = {
  email: { icon: "mail-outline", inputMode: "email", autoComplete: "email", autoCapitalize: "none" },
  phone: { icon: "phone-portrait-outline", inputMode: "tel", autoComplete: "tel" },
};

/** The fields for the address that receives a code. `method` is "email" or "phone". */
const IdentifierFields = ({ form, method }) => {
  const { t } = useI18n();
  return (
    <>
      {method === "phone" ? <CountryField form={form} name="country" withCallingCode /> : null}
      <TextField
        // An open keyboard keeps its keys until its field is replaced.
        key={method}
        form={form}
        name="identifier"
        label={t(`signIn.${method}.label`)}
        placeholder={t(`signIn.${method}.placeholder`)}
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        {...INPUTS[method]}
      />
    </>
  );
};

export default IdentifierFields;
