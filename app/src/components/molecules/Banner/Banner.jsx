import { useAnnouncement } from "../../../hooks";
import { space, tones } from "../../../theme";
import { joinSentences } from "../../../utils/joinSentences";
import Column from "../../atoms/Column/Column";
import Icon from "../../atoms/Icon/Icon";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import { styles } from "./styles";

const ICONS = { success: "checkmark-circle", info: "information-circle", warning: "warning", danger: "alert-circle" };

/** A message in the page. With `onPress`, it leads somewhere. With `isAnnounced`, a screen reader speaks it. */
const Banner = ({ tone = "info", icon = ICONS[tone], title, message, isAnnounced = tone === "danger", onPress }) => {
  const { ink, ground } = tones[tone];
  useAnnouncement(isAnnounced && joinSentences(title, message));

  const content = (
    <Row
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: ground }]}
    >
      <Icon name={icon} color={ink} />
      <Column fill gap={space.hair}>
        {title ? (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        ) : null}
        {message ? <Text color={ink}>{message}</Text> : null}
      </Column>
      {onPress ? <Icon name="chevron-forward" size={18} color={ink} /> : null}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
};

export default Banner;
