import { IMPORT_ENCODINGS } from "@citrine/core/schemas/clients";

import { Banner, Button, Field, Grid, Tile } from "../../../components";
import { useI18n } from "../../../hooks";

const SYSTEMS = {
  "windows-1252": { title: "Windows", icon: "logo-windows" },
  macintosh: { title: "Mac", icon: "logo-apple" },
};
const ABOUT_THE_FILE = [400, 413, 415];

/** Why the file wasn't read, and the cure where there is one on the phone. */
const Refusal = ({ error, encoding, onCorrect, onRetry }) => {
  const { t, wordError, wordFieldError } = useI18n();
  const where = error.fields?.file;
  return (
    <>
      <Banner
        tone="danger"
        title={t("clientImport.unread")}
        message={where ? `${wordError(error)} ${wordFieldError(where)}` : wordError(error)}
      />
      {error.code === "garbled_text" ? (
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
      ) : null}
      {ABOUT_THE_FILE.includes(error.status) ? null : (
        <Button variant="outline" icon="refresh" title={t("common.retry")} onPress={onRetry} />
      )}
    </>
  );
};

export default Refusal;
