import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Column, Row, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { colors, space } from "../../../theme";
import { RING_SIZE, styles } from "./styles";

const STROKE_WIDTH = 10;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };

/** A ring filled to `ratio` (0 to 1), beside its explanation. A screen reader reads them as one element. */
const RingSummary = ({ ratio, color = colors.primary, title, detail, children }) => {
  const { format } = useI18n();
  return (
    <Row accessible role="group" gap={space.card} style={styles.summary}>
      <View style={styles.ring}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...CIRCLE_PROPS} stroke={colors.tint} />
            <Circle
              {...CIRCLE_PROPS}
              stroke={color}
              strokeDasharray={[CIRCUMFERENCE * ratio, CIRCUMFERENCE]}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          </Svg>
        </View>
        <Text variant="heading" maxFontSizeMultiplier={1.2}>
          {format.percent(ratio)}
        </Text>
      </View>
      <Column fill gap={space.tight}>
        <Column gap={0}>
          <Text variant="strong">{title}</Text>
          <Text variant="small">{detail}</Text>
        </Column>
        {children}
      </Column>
    </Row>
  );
};

export default RingSummary;
