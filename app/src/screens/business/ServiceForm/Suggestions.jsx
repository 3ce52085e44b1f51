import { useWatch } from "react-hook-form";

import { Chip, ChipRow, Field } from "../../../components";
import { useI18n } from "../../../hooks";
import { fillIn } from "../../../utils/fillIn";
import { USUAL_SERVICES } from "./usualServices";

/** The category's usual services that the business lacks. One tap leaves only the price to type. */
const Suggestions = ({ form, category, services }) => {
  const { t } = useI18n();
  const typedName = useWatch({ control: form.control, name: "name" });
  const suggestions = Object.entries(USUAL_SERVICES[category])
    .map(([key, minutes]) => ({ name: t(`usualServices.${key}`), durationMin: String(minutes) }))
    .filter(({ name }) => !services.some((service) => service.name.toLowerCase() === name.toLowerCase()));

  const take = (suggestion) => {
    fillIn(form, suggestion);
    form.setFocus("price");
  };

  if (suggestions.length === 0) return null;
  return (
    <Field label={t("services.suggestions")}>
      <ChipRow>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.name}
            title={suggestion.name}
            selected={suggestion.name === typedName}
            onPress={() => take(suggestion)}
          />
        ))}
      </ChipRow>
    </Field>
  );
};

export default Suggestions;
