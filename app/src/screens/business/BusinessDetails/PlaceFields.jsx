import { useController, useWatch } from "react-hook-form";

import { CountryPicker, PickerField, PlaceSearch } from "../../../components";
import { useI18n, useOverlays } from "../../../hooks";
import { fillIn } from "../../../utils/fillIn";

/** The country, and the postcode or town in it at which the pin starts. */
const PlaceFields = ({ form }) => {
  const { t } = useI18n();
  const { sheet } = useOverlays();
  const { control } = form;
  const country = useController({ control, name: "country" });
  const pin = useController({ control, name: "point" });
  const place = useWatch({ control, name: ["postcode", "locality"] });

  const changeCountry = (code) => {
    if (code === country.field.value) return;
    fillIn(form, { country: code, postcode: null, locality: null });
    pin.field.onChange(null);
  };

  const search = async () => {
    const found = await sheet(t("details.where"), (answer) => (
      <PlaceSearch country={country.field.value} onPick={answer} />
    ));
    if (found)
      fillIn(form, { country: found.country, postcode: found.postcode, locality: found.name, point: found.point });
  };

  return (
    <>
      <CountryPicker value={country.field.value} error={country.fieldState.error?.message} onChange={changeCountry} />
      <PickerField
        label={t("places.search")}
        icon="map-outline"
        value={place.filter(Boolean).join(" ")}
        placeholder={t("details.search")}
        error={pin.fieldState.error?.message}
        onPress={search}
      />
    </>
  );
};

export default PlaceFields;
