import { useI18n, useOverlays } from "../../../hooks";
import Calendar from "../Calendar/Calendar";
import PickerField from "../PickerField/PickerField";

/** A date as "YYYY-MM-DD", between `first` and `last` where they are given. It takes a PickerField's other props. */
const DateField = ({ label, value, onChange, today, first, last, ...picker }) => {
  const { format } = useI18n();
  const { sheet } = useOverlays();
  const shown = value && format.dateFrom(today, value);

  const pick = async () => {
    const date = await sheet(label, (answer) => (
      <Calendar value={value} today={today} first={first} last={last} onPick={answer} />
    ));
    if (date) onChange(date);
  };
  return <PickerField icon="calendar-outline" label={label} value={shown} onPress={pick} {...picker} />;
};

export default DateField;
