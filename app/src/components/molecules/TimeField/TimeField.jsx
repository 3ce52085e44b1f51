import { useOverlays } from "../../../hooks";
import PickerField from "../PickerField/PickerField";
import TimePad from "./TimePad";

/** A time of day as "HH:mm", in 5-minute steps. It takes a PickerField's other props. */
const TimeField = ({ label, value, onChange, ...picker }) => {
  const { sheet } = useOverlays();
  const pick = async () => {
    const time = await sheet(label, (answer) => <TimePad value={value} onPick={answer} />);
    if (time) onChange(time);
  };
  return <PickerField icon="time-outline" label={label} value={value} onPress={pick} {...picker} />;
};

export default TimeField;
