import { Card, Column, Icon, Row, Text } from "../../../components";
import { colors, space } from "../../../theme";
import { styles } from "./styles";

/** A service or team member to tick. */
const ChoiceCard = ({ leading, title, detail, trailing, selected, ...card }) => (
  <Card edge selected={selected} aria-checked={selected} style={styles.choice} {...card}>
    <Row>
      {leading}
      <Column fill gap={space.hair}>
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
      </Column>
      {trailing}
      <Icon
        name={selected ? "checkmark-circle" : "ellipse-outline"}
        size={26}
        color={selected ? colors.primary : colors.placeholder}
      />
    </Row>
  </Card>
);

export default ChoiceCard;
