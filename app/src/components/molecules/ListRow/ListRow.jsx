import { View } from "react-native";

import { colors, space, tones } from "../../../theme";
import Column from "../../atoms/Column/Column";
import Icon from "../../atoms/Icon/Icon";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import { styles } from "./styles";

/** A row of a Section. It starts with a tinted `icon` or any `leading`, and ends with `trailing` and a chevron. */
const ListRow = ({ icon, tone = "info", leading, title, detail, trailing, chevron = true, children, ...props }) => {
  const Frame = props.onPress ? Touchable : View;
  // `detail` is never dimmed, because it may say why the row is disabled.
  const disabledStyle = props.disabled && styles.dimmed;
  return (
    <Frame dimmed={false} style={styles.row} {...props}>
      {icon ? (
        <View style={[styles.icon, { backgroundColor: tones[tone].ground }, disabledStyle]}>
          <Icon name={icon} size={18} color={tones[tone].ink} />
        </View>
      ) : (
        leading
      )}
      <Column fill gap={children ? space.hair : 0}>
        <Text variant="strong" color={tone === "danger" ? tones.danger.ink : undefined} style={disabledStyle}>
          {title}
        </Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
        {children}
      </Column>
      {trailing}
      {props.onPress && chevron && !props.disabled ? (
        <Icon name="chevron-forward" size={18} color={colors.muted} />
      ) : null}
    </Frame>
  );
};

export default ListRow;
