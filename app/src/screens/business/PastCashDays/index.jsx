import { addDays } from "@citrine/core/time";

import { usePastCashDaysInfiniteQuery } from "../../../api/cash";
import { Calendar, EmptyState, IconButton, PagedList, Screen } from "../../../components";
import { useI18n, useOverlays, useToday, useWorkplace } from "../../../hooks";
import DayCard from "./DayCard";

const PastCashDays = ({ navigation }) => {
  const { t } = useI18n();
  const { sheet } = useOverlays();
  const { businessId, timezone } = useWorkplace();
  const today = useToday(timezone);
  const days = usePastCashDaysInfiniteQuery(businessId);

  const open = (dayKey) => navigation.navigate("CashDay", { dayKey });
  const pickDate = async () => {
    const date = await sheet(t("cash.past.pick"), (answer) => (
      <Calendar today={today} last={addDays(today, -1)} onPick={answer} />
    ));
    if (date) open(date);
  };

  return (
    <Screen
      title={t("cash.past.title")}
      actions={<IconButton onDark icon="calendar-outline" label={t("cash.past.pick")} onPress={pickDate} />}
      scroll={false}
    >
      <PagedList
        query={days}
        keyOf={({ dayKey }) => dayKey}
        renderItem={(day) => <DayCard day={day} today={today} onPress={() => open(day.dayKey)} />}
        empty={<EmptyState icon="calendar-outline" title={t("cash.past.none")} message={t("cash.past.noneHint")} />}
      />
    </Screen>
  );
};

export default PastCashDays;
