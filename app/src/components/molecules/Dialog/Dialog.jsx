import { useState } from "react";
import { ScrollView, View } from "react-native";

import { useAnnouncement } from "../../../hooks";
import { gradients } from "../../../theme";
import Button from "../../atoms/Button/Button";
import Gradient from "../../atoms/Gradient/Gradient";
import IconDisc from "../../atoms/IconDisc/IconDisc";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import ToggleRow from "../ToggleRow/ToggleRow";
import { styles } from "./styles";

/**
 * A question with two equal buttons that name the outcome. Without `no`, it only informs.
 * `option` is the `{title, detail}` of a switch, on at first; a yes then answers `{withOption}`.
 */
const Dialog = ({ tone = "info", icon, title, message, option, yes, no, onAnswer }) => {
  const [withOption, setWithOption] = useState(true);
  const isDanger = tone === "danger";
  useAnnouncement(title);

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
        {option ? (
          <View style={styles.option}>
            <ToggleRow {...option} value={withOption} onChange={setWithOption} />
          </View>
        ) : null}
      </ScrollView>
      <Row style={styles.buttons}>
        {no ? <Button fill variant="outline" title={no} onPress={() => onAnswer(false)} /> : null}
        <Button
          fill
          variant={isDanger ? "danger" : "primary"}
          title={yes}
          onPress={() => onAnswer(option ? { withOption } : true)}
        />
      </Row>
    </View>
  );
};

export default Dialog;
