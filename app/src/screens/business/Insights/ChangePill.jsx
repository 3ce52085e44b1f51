import { Pill } from "../../../components";
import { useI18n } from "../../../hooks";

/** A signed `change` from the previous period. `formatChange` receives its absolute value. */
const ChangePill = ({ change, formatChange, lowerIsBetter }) => {
  const { t } = useI18n();
  if (change === 0) return <Pill icon="remove" title={t("insights.change.none")} />;

  const isIncrease = change > 0;
  const isImprovement = lowerIsBetter ? !isIncrease : isIncrease;
  return (
    <Pill
      tone={isImprovement ? "success" : "warning"}
      icon={isIncrease ? "trending-up" : "trending-down"}
      title={t(isIncrease ? "insights.change.up" : "insights.change.down", { value: formatChange(Math.abs(change)) })}
    />
  );
};

export default ChangePill;
