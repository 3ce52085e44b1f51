import { Card, Column, Row, SelectionMark, Text } from "../../../components";
import { space } from "../../../theme";
import { styles } from "./styles";

/** A service or team member to tick. */
const ChoiceCard = ({ leading, title, detail, trailing, selected, ...card }) => (
  <Card edge aria-checked={selected} style={[styles.choice, selected && styles.selectedChoice]} {...card}>
    <Row>
      {leading}
      <Column fill gap={space.hair}>
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
      </Column>
      {trailing}
      <SelectionMark selected={selected} />
    </Row>
  </Card>
);

export default ChoiceCard;
