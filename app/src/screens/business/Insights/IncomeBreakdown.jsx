import { useI18n, useWorkplace } from "../../../hooks";
import LongSection from "../Cash/LongSection";
import BarRow from "./BarRow";
import { getRatio } from "./scales";

/** `grouping` is "byService" or "byMember". */
const IncomeBreakdown = ({ unit, current, previous, grouping }) => {
  const { t, format } = useI18n();
  const { currency } = useWorkplace();
  const rows = current.income[grouping];
  const largestAmount = Math.max(...rows.map(({ amount }) => Number(amount)));

  const renderRow = ({ id, name, amount }) => {
    const previousAmount = previous.income[grouping].find((row) => row.id === id)?.amount ?? 0;
    return (
      <BarRow
        key={id ?? "unlinked"}
        title={id ? name || t("common.deletedUser") : t("insights.income.unlinked")}
        detail={t(`insights.${unit}.previousValue`, { value: format.money(previousAmount, currency) })}
        value={format.money(amount, currency)}
        ratio={getRatio(amount, largestAmount)}
      />
    );
  };

  return <LongSection title={t(`insights.income.${grouping}`)} items={rows} renderRow={renderRow} />;
};

export default IncomeBreakdown;
