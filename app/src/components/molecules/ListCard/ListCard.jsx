import { colors } from "../../../theme";
import Card from "../../atoms/Card/Card";
import Column from "../../atoms/Column/Column";
import Icon from "../../atoms/Icon/Icon";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import { styles } from "./styles";

/** An item of a list, on a card of its own. `children` go under the detail. */
const ListCard = ({ leading, title, detail, trailing, children, ...card }) => (
  <Card edge style={styles.card} {...card}>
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
  </Card>
);

export default ListCard;
