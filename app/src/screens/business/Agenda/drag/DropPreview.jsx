import { View } from "react-native";

import { Icon, Row } from "../../../../components";
import { useI18n } from "../../../../hooks";
import { colors, tones } from "../../../../theme";
import BlockLine from "../grid/BlockLine";
import { frameOf } from "../grid/geometry";
import { styles } from "../grid/styles";

const PREVIEW_STYLES = {
  free: { icon: "move", backgroundColor: colors.primary },
  off: { icon: "moon", backgroundColor: tones.warning.ink },
  busy: { icon: "ban", backgroundColor: tones.danger.ink },
};

/** The dragged appointment, drawn where it would land. */
const DropPreview = ({ appointment, target: { columnIndex, origin, start, end, standing }, width }) => {
  const { format, wordClient } = useI18n();
  const { icon, backgroundColor } = PREVIEW_STYLES[standing];
  const frame = { ...frameOf([start, end], origin), left: columnIndex * width, width };

  return (
    <View testID="drop-preview" style={[styles.dropPreview, frame, { backgroundColor }]}>
      <View style={styles.dropPreviewContent}>
        <Row gap={3} wrap>
          <BlockLine variant="label" color={colors.inverse}>
            {format.time(start, appointment.timezone)}
          </BlockLine>
          <Icon name={icon} size={12} color={colors.inverse} />
        </Row>
        <BlockLine color={colors.inverse}>{wordClient(appointment)}</BlockLine>
      </View>
    </View>
  );
};

export default DropPreview;
