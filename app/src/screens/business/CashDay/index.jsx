import { Loaded, Screen } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import AddEntryButton from "../Cash/AddEntryButton";
import DayBook from "../Cash/DayBook";
import { useCashDay } from "../Cash/useCashDay";

const CashDay = ({ route }) => {
  const { format } = useI18n();
  const { dayKey } = route.params;
  const query = useCashDay(useWorkplace(), dayKey);

  return (
    <Screen title={format.fullDate(dayKey)} actions={<AddEntryButton day={query.currentData} forDay={dayKey} />}>
      <Loaded query={query}>{(day) => <DayBook day={day} />}</Loaded>
    </Screen>
  );
};

export default CashDay;
