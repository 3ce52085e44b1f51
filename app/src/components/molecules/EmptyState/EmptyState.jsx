import Button from "../../atoms/Button/Button";
import Column from "../../atoms/Column/Column";
import IconDisc from "../../atoms/IconDisc/IconDisc";
import Text from "../../atoms/Text/Text";
import { styles } from "./styles";

/** `action` is the props of the button that leads on. */
const EmptyState = ({ icon, tone, title, message, action }) => (
  <Column centered style={styles.state}>
    <IconDisc icon={icon} tone={tone} />
    <Text variant="heading" centered>
      {title}
    </Text>
    {message ? (
      <Text variant="muted" centered>
        {message}
      </Text>
    ) : null}
    {action ? (
      <Column style={styles.action}>
        <Button {...action} />
      </Column>
    ) : null}
  </Column>
);

export default EmptyState;
