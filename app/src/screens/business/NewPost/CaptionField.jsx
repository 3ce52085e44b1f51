import { LIMITS } from "@citrine/core/limits";
import { useWatch } from "react-hook-form";

import { Column, Text, TextField } from "../../../components";
import { useI18n } from "../../../hooks";
import { colors, space } from "../../../theme";
import { styles } from "./styles";

const CaptionField = ({ form }) => {
  const { t, format } = useI18n();
  const caption = useWatch({ control: form.control, name: "caption" });
  // Code points, as the schema counts them.
  const length = [...caption].length;

  return (
    <Column gap={space.hair}>
      <TextField
        form={form}
        name="caption"
        label={t("composer.caption")}
        placeholder={t("composer.captionPlaceholder")}
        icon="chatbubble-outline"
        multiline
      />
      <Text variant="small" color={length > LIMITS.captionLength && colors.danger} style={styles.counter}>
        {`${format.number(length)} / ${format.number(LIMITS.captionLength)}`}
      </Text>
    </Column>
  );
};

export default CaptionField;
