import { useController } from "react-hook-form";

import { Field, Icon, LegalLinks, ListRow, Section } from "../../../components";
import { useI18n } from "../../../hooks";
import { colors } from "../../../theme";

const TermsField = ({ form }) => {
  const { t } = useI18n();
  const { field, fieldState } = useController({ control: form.control, name: "acceptTerms" });
  const ink = fieldState.invalid ? colors.danger : colors.primary;

  return (
    <>
      <Field error={fieldState.error?.message}>
        <Section>
          <ListRow
            role="checkbox"
            aria-checked={field.value}
            chevron={false}
            leading={<Icon name={field.value ? "checkbox" : "square-outline"} size={26} color={ink} />}
            title={t("onboarding.profile.terms")}
            onPress={() => field.onChange(!field.value)}
          />
        </Section>
      </Field>
      <LegalLinks />
    </>
  );
};

export default TermsField;
