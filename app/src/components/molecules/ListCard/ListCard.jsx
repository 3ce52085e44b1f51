import { colors } from "../../../theme";
import Card from "../../atoms/Card/Card";
import Column from "../../atoms/Column/Column";
import Icon from "../../atoms/Icon/Icon";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import { styles } from "./styles";

/** An item of a list, on a card of its own. `children` go under the detail, and `actions` are buttons below. */
const ListCard = ({ leading, title, detail, trailing, children, actions, ...card }) => {
  const summary = (
    <Row>
      {leading}
      <Column fill gap={3}>
        <Text variant="heading" lines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" lines={2}>
            {detail}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing}
      {card.onPress ? <Icon name="chevron-forward" size={18} color={colors.muted} /> : null}
    </Row>
  );

  // One button cannot hold another, so beside actions only the summary takes the tap.
  return actions ? (
    <Card edge style={styles.card}>
      <Touchable {...card}>{summary}</Touchable>
      <Row>{actions}</Row>
    </Card>
  ) : (
    <Card edge style={styles.card} {...card}>
      {summary}
    </Card>
  );
};

export default ListCard;
