import { visitName } from "@citrine/core/appointments";
import { toCents } from "@citrine/core/money";

import { Avatar, ListRow, Pill, Text } from "../../../components";
import { useI18n } from "../../../hooks";

/** An appointment with its price and what has been paid for it. */
const VisitRow = ({ visit, onPress }) => {
  const { t, format, wordClient } = useI18n();
  const money = (amount) => format.money(amount, visit.currency);
  return (
    <ListRow
      leading={<Avatar name={visit.clientName} />}
      title={wordClient(visit)}
      detail={visitName(visit.lines)}
      trailing={<Text variant="money">{money(visit.price)}</Text>}
      chevron={false}
      onPress={onPress}
    >
      <Text variant="small">{format.moment(visit.start, visit.timezone)}</Text>
      {toCents(visit.paid) > 0 ? (
        <Pill tone="success" icon="checkmark-circle" title={t("cash.paid", { amount: money(visit.paid) })} />
      ) : null}
      {visit.noCharge ? <Pill icon="gift" title={t("cash.noCharge.action")} /> : null}
    </ListRow>
  );
};

export default VisitRow;
