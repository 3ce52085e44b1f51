import { colors, maxFontScales } from "../../../theme";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import { styles } from "./styles";

/** Switches between a screen's lists, in its header. `options` are `{value, title}`. */
const Segments = ({ options, value, onChange }) => (
  <Row role="tablist" gap={0} style={styles.track}>
    {options.map((option) => {
      const selected = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={selected}
          onPress={() => onChange(option.value)}
          style={[styles.segment, options.length > 2 && styles.sizedByTitle, selected && styles.selected]}
        >
          <Text
            variant="strong"
            color={selected ? colors.title : colors.inverse}
            centered
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {option.title}
          </Text>
        </Touchable>
      );
    })}
  </Row>
);

export default Segments;
