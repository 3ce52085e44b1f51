import { visitName } from "@citrine/core/appointments";

import { ListCard, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";

/** What a time is being chosen for. Without a `staffName`, anyone will do. */
const VisitCard = ({ lines, durationMin, price, currency, staffName, onPress }) => {
  const { t, format } = useI18n();
  return (
    <ListCard
      title={visitName(lines)}
      detail={joinDetails(format.duration(durationMin), staffName ?? t("book.anyone"))}
      trailing={<Text variant="money">{format.money(price, currency)}</Text>}
      onPress={onPress}
    />
  );
};

export default VisitCard;
