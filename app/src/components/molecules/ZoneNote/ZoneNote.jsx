import { useGateways } from "../../../gateways/context";
import { useI18n } from "../../../hooks/useI18n";
import { colors, space } from "../../../theme";
import Icon from "../../atoms/Icon/Icon";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";

/** Names the zone of the times beside it, unless it is the device's own. */
const ZoneNote = ({ timezone }) => {
  const { device } = useGateways();
  const { t, format } = useI18n();
  if (timezone === device.timezone()) return null;
  return (
    <Row gap={space.tight}>
      <Icon name="globe-outline" size={14} color={colors.muted} />
      <Text variant="small">{t("bookings.zone", { zone: format.zoneName(timezone) })}</Text>
    </Row>
  );
};

export default ZoneNote;
