import { visitName } from "@citrine/core/appointments";

import { Avatar, ListCard, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";

/** Identifies the appointment that a form changes. */
const SummaryCard = ({ appointment }) => {
  const { format, wordClient } = useI18n();
  const { clientName, lines, start, timezone, staffName } = appointment;
  return (
    <ListCard leading={<Avatar name={clientName} />} title={wordClient(appointment)} detail={visitName(lines)}>
      <Text variant="small">{joinDetails(format.moment(start, timezone), staffName)}</Text>
    </ListCard>
  );
};

export default SummaryCard;
