import { useWatch } from "react-hook-form";

import { Column, Text, TextField, TextGrid, Tile } from "../../../components";
import { useI18n } from "../../../hooks";
import { space } from "../../../theme";
import { fillIn } from "../../../utils/fillIn";

/** A number of minutes: typed, or one of the `usual` in a tap. */
const MinutesField = ({ form, name, label, hint, icon, usual }) => {
  const { format } = useI18n();
  const typed = useWatch({ control: form.control, name });

  return (
    <Column gap={space.tight}>
      <TextField form={form} name={name} label={label} icon={icon} inputMode="numeric" selectTextOnFocus />
      <TextGrid role="radiogroup" aria-label={label} columns={usual.length} gap={space.tight}>
        {usual.map((minutes) => (
          <Tile
            key={minutes}
            title={String(minutes)}
            label={format.duration(minutes)}
            selected={typed === String(minutes)}
            onPress={() => fillIn(form, { [name]: String(minutes) })}
          />
        ))}
      </TextGrid>
      {hint ? <Text variant="small">{hint}</Text> : null}
    </Column>
  );
};

export default MinutesField;
