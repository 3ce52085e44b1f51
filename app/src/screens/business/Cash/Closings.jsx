import { ListRow, Section, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import DifferencePill from "./DifferencePill";
import { useTimeOnDay } from "./useTimeOnDay";

/** Each closing and reopening of a day, latest first. */
const Closings = ({ day }) => {
  const { t, format } = useI18n();
  const timeOf = useTimeOnDay(day.dayKey);
  const formatMoney = (amount) => format.money(amount, day.currency);

  const rowsOf = ({ closedAt, reopenedAt, totals, openingFloat, expectedCash, countedCash, difference }, index) => [
    <ListRow
      key={`closed ${index}`}
      icon="lock-closed-outline"
      title={t("cash.closed")}
      detail={timeOf(closedAt)}
      trailing={<Text variant="money">{formatMoney(totals.net)}</Text>}
    >
      {countedCash ? (
        <>
          <Text variant="small">{t("cash.close.summary.float", { amount: formatMoney(openingFloat) })}</Text>
          <Text variant="small">{t("cash.close.summary.expected", { amount: formatMoney(expectedCash) })}</Text>
          <Text variant="small">{t("cash.close.summary.counted", { amount: formatMoney(countedCash) })}</Text>
        </>
      ) : null}
      <DifferencePill difference={difference} />
    </ListRow>,
    reopenedAt && (
      <ListRow
        key={`reopened ${index}`}
        icon="lock-open-outline"
        tone="warning"
        title={t("cash.reopen.done")}
        detail={timeOf(reopenedAt)}
      />
    ),
  ];

  return <Section title={t("cash.close.history")}>{day.closings.flatMap(rowsOf).reverse()}</Section>;
};

export default Closings;
