import { dateIn } from "@citrine/core/time";
import { useSelector } from "react-redux";

import { useGateways, useI18n, useToday } from "../../../hooks";
import { selectLastResponseAt } from "../../../store/connection";
import { tones } from "../../../theme";
import Text from "../../atoms/Text/Text";

/** The time of the server's last response, in the device's time zone, with its date unless that is today. */
const LastUpdate = () => {
  const { t, format } = useI18n();
  const timezone = useGateways().device.timezone();
  const today = useToday(timezone);
  const lastResponseAt = useSelector(selectLastResponseAt);
  if (!lastResponseAt) return null;

  const formatInstant = dateIn(timezone, lastResponseAt) === today ? format.time : format.moment;
  return (
    <Text variant="small" color={tones.warning.ink}>
      {t("common.lastUpdated", { when: formatInstant(lastResponseAt, timezone) })}
    </Text>
  );
};

export default LastUpdate;
