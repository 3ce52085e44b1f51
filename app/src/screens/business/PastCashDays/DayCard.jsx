import { capitalise } from "@citrine/core/format";

import { ListCard, Pill, Row, Text } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import { space } from "../../../theme";
import DifferencePill from "../Cash/DifferencePill";

const DayCard = ({ day: { dayKey, closed, totals, entryCount, difference }, today, onPress }) => {
  const { t, format } = useI18n();
  const { currency } = useWorkplace();
  const isThisYear = dayKey.slice(0, 4) === today.slice(0, 4);

  return (
    <ListCard
      title={isThisYear ? capitalise(format.day(dayKey)) : format.fullDate(dayKey)}
      detail={t("cash.past.entries", { count: entryCount })}
      trailing={<Text variant="money">{format.money(totals.net, currency)}</Text>}
      onPress={onPress}
    >
      <Row wrap gap={space.tight}>
        {closed ? (
          <Pill icon="lock-closed" title={t("cash.closed")} />
        ) : (
          <Pill tone="warning" icon="lock-open" title={t("cash.past.notClosed")} />
        )}
        <DifferencePill difference={difference} />
      </Row>
    </ListCard>
  );
};

export default DayCard;
