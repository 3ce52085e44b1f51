import { ScrollView, View } from "react-native";

import { gradients } from "../../../theme";
import Button from "../../atoms/Button/Button";
import Gradient from "../../atoms/Gradient/Gradient";
import IconDisc from "../../atoms/IconDisc/IconDisc";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import { styles } from "./styles";

/** A question with two equal buttons that name the outcome. Without `no`, it only informs. */
const Dialog = ({ tone = "info", icon, title, message, yes, no, onAnswer }) => {
  const isDanger = tone === "danger";
  return (
    <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
      <Gradient colors={isDanger ? gradients.danger : gradients.brand} style={styles.strip} />
      <ScrollView contentContainerStyle={styles.content}>
        <IconDisc icon={icon} tone={tone} />
        <Text role="heading" variant="heading" centered>
          {title}
        </Text>
        {message ? (
          <Text variant="muted" centered>
            {message}
          </Text>
        ) : null}
      </ScrollView>
      <Row style={styles.buttons}>
        {no ? <Button fill variant="outline" title={no} onPress={() => onAnswer(false)} /> : null}
        <Button fill variant={isDanger ? "danger" : "primary"} title={yes} onPress={() => onAnswer(true)} />
      </Row>
    </View>
  );
};

export default Dialog;
