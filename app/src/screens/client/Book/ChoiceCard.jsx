import { Card, Column, Icon, Row, SelectionMark, Text } from "../../../components";
import { colors, space } from "../../../theme";
import { styles } from "./styles";

/** A service or team member to tick. A disabled one is not dimmed, since its `detail` gives the reason. */
const ChoiceCard = ({ leading, title, detail, trailing, selected, disabled, ...card }) => (
  <Card
    edge
    aria-checked={selected}
    disabled={disabled}
    dimmed={false}
    style={[styles.choice, selected && styles.selectedChoice, disabled && styles.disabledChoice]}
    {...card}
  >
    <Row>
      {leading}
      <Column fill gap={space.hair}>
        <Text variant="strong" color={disabled ? colors.muted : undefined}>
          {title}
        </Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
      </Column>
      {trailing}
      {disabled ? (
        <Icon name="ban-outline" size={24} color={colors.placeholder} />
      ) : (
        <SelectionMark selected={selected} />
      )}
    </Row>
  </Card>
);

export default ChoiceCard;
