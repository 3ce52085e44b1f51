import { Children } from "react";
import { View } from "react-native";

import { colors } from "../../../theme";
import Card from "../../atoms/Card/Card";
import Gradient from "../../atoms/Gradient/Gradient";
import Text from "../../atoms/Text/Text";
import { styles } from "./styles";

/** A card of rows with rules between them, under a gradient strip if it has a `title`. Nothing, without rows. */
const Section = ({ title, aside, children }) => {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card flush>
      {title ? (
        <Gradient style={styles.strip}>
          <Text role="heading" aria-level={2} variant="overline" color={colors.inverse}>
            {title}
          </Text>
          {aside ? (
            <Text variant="label" color={colors.inverse}>
              {aside}
            </Text>
          ) : null}
        </Gradient>
      ) : null}
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.ruled}>
          {row}
        </View>
      ))}
    </Card>
  );
};

export default Section;
