import { getPeriod } from "@citrine/core/periods";
import { INSIGHT_UNITS } from "@citrine/core/schemas/insights";
import { useState } from "react";

import { useInsightsQuery } from "../../../api/insights";
import { Loaded, Screen, Segments } from "../../../components";
import { useI18n, useToday, useWorkplace } from "../../../hooks";
import PeriodStepper from "./PeriodStepper";
import Report from "./Report";

const Insights = () => {
  const { t } = useI18n();
  const { businessId, timezone } = useWorkplace();
  const today = useToday(timezone);
  const [unit, setUnit] = useState("week");
  const [selectedDate, setSelectedDate] = useState(null);
  const period = getPeriod(unit, selectedDate ?? today);
  const query = useInsightsQuery({ businessId, unit, date: period.from });

  const controls = (
    <>
      <Segments
        options={INSIGHT_UNITS.map((value) => ({ value, title: t(`insights.${value}.title`) }))}
        value={unit}
        onChange={setUnit}
      />
      <PeriodStepper unit={unit} period={period} today={today} onChange={setSelectedDate} />
    </>
  );

  return (
    <Screen title={t("insights.title")} belowTitle={controls}>
      <Loaded query={query}>{(insights) => <Report insights={insights} today={today} />}</Loaded>
    </Screen>
  );
};

export default Insights;
