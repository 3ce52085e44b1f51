import { useController } from "react-hook-form";

import { PickerField } from "../../../components";
import { useI18n, useOverlays } from "../../../hooks";

/** A field that takes one of a Menu's `options`. */
const ChoiceField = ({ form, name, label, icon, options, ...picker }) => {
  const { t } = useI18n();
  const { choose } = useOverlays();
  const { field, fieldState } = useController({ control: form.control, name });
  const chosen = options.find(({ value }) => value === field.value);

  const change = async () => {
    const value = await choose({ title: label, options, selected: field.value ?? null });
    if (value) field.onChange(value);
  };

  return (
    <PickerField
      label={label}
      icon={chosen?.icon ?? icon}
      value={chosen?.title}
      placeholder={t("details.choose")}
      error={fieldState.error?.message}
      onPress={change}
      {...picker}
    />
  );
};

export default ChoiceField;
