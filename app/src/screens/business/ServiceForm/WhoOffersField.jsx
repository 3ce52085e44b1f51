import { useController } from "react-hook-form";

import { Avatar, Banner, Field, Section, ToggleRow } from "../../../components";
import { useI18n } from "../../../hooks";
import { toggled } from "../../../utils/toggled";

const WhoOffersField = ({ form, team }) => {
  const { t } = useI18n();
  const { field, fieldState } = useController({ control: form.control, name: "staffIds" });

  return (
    <Field error={fieldState.error?.message}>
      <Section title={t("services.whoOffers")}>
        {team.map(({ id, name, avatarUrl }) => (
          <ToggleRow
            key={id}
            leading={<Avatar name={name} url={avatarUrl} size={36} />}
            title={name}
            value={field.value.includes(id)}
            onChange={() => field.onChange(toggled(field.value, id))}
          />
        ))}
      </Section>
      {field.value.length === 0 ? <Banner tone="warning" message={t("services.nobodyHint")} /> : null}
    </Field>
  );
};

export default WhoOffersField;
