import { IMPORT_ENCODINGS } from "@citrine/core/schemas/clients";

import { Field, Grid, Tile } from "../../../components";
import { useI18n } from "../../../hooks";

const SYSTEMS = {
  "windows-1252": { title: "Windows", icon: "logo-windows" },
  macintosh: { title: "Mac", icon: "logo-apple" },
};

const EncodingChoice = ({ encoding, onCorrect }) => {
  const { t } = useI18n();
  return (
    <Field label={t("clientImport.savedOn")}>
      <Grid columns={2}>
        {IMPORT_ENCODINGS.map((name) => (
          <Tile
            key={name}
            {...SYSTEMS[name]}
            selected={name === encoding}
            onPress={() => onCorrect({ encoding: name })}
          />
        ))}
      </Grid>
    </Field>
  );
};

export default EncodingChoice;
