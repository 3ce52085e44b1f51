import { callingCodeOf } from "@citrine/core/contact";

import { useCountries, useI18n, useOverlays } from "../../../hooks";
import PickerField from "../PickerField/PickerField";
import CountrySearch from "./CountrySearch";

/** Shows the country whose code is `value`, and opens a search of all the others. */
const CountryPicker = ({ value, onChange, withCallingCode, ...field }) => {
  const { t } = useI18n();
  const { sheet } = useOverlays();
  const countryName = useCountries().data?.items.find(({ code }) => code === value)?.name ?? value;

  const change = async () => {
    const code = await sheet(t("places.country"), (answer) => (
      <CountrySearch selected={value} withCallingCode={withCallingCode} onChoose={answer} />
    ));
    if (code) onChange(code);
  };

  return (
    <PickerField
      label={t("places.country")}
      icon="earth-outline"
      placeholder={t("places.chooseCountry")}
      value={value && withCallingCode ? `${countryName} (${callingCodeOf(value)})` : countryName}
      onPress={change}
      {...field}
    />
  );
};

export default CountryPicker;
