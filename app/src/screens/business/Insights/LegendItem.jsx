import { View } from "react-native";

import { Row, Text } from "../../../components";
import { space } from "../../../theme";
import { styles } from "./styles";

const LegendItem = ({ color, title }) => (
  <Row gap={space.tight}>
    <View style={[styles.swatch, { backgroundColor: color }]} />
    <Text variant="small">{title}</Text>
  </Row>
);

export default LegendItem;
