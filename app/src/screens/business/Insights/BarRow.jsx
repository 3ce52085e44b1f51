import { View } from "react-native";

import { Column, Row, Text } from "../../../components";
import { space } from "../../../theme";
import { styles } from "./styles";

/** A labelled horizontal bar, filled to `ratio` (0 to 1). */
const BarRow = ({ title, detail, value, ratio }) => (
  <Column accessible role="group" gap={space.tight} style={styles.barRow}>
    <Row>
      <Column fill gap={0}>
        <Text variant="strong">{title}</Text>
        <Text variant="small">{detail}</Text>
      </Column>
      <Text variant="money">{value}</Text>
    </Row>
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${ratio * 100}%` }]} />
    </View>
  </Column>
);

export default BarRow;
