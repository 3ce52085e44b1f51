import { formatUtcOffset, timeZonesOf } from "@citrine/core/time";
import { useWatch } from "react-hook-form";

import { useI18n, useNow } from "../../../hooks";
import ChoiceField from "./ChoiceField";

// Some businesses charge in one of these and not in their country's own.
const WIDELY_USED_CURRENCIES = ["EUR", "USD", "GBP", "CHF"];
const SAMPLE_PRICE = "25.00";

const distinct = (...values) => [...new Set(values.filter(Boolean))];

/** The time zone and currency, which follow from the pin until the owner says otherwise. */
const RegionFields = ({ form }) => {
  const { t, format } = useI18n();
  const now = useNow();
  const { control, atPin } = form;
  const { country, timezone, currency, currencyFixed } = useWatch({ control });

  const timeIn = (zone) => t("details.timeThere", { time: format.time(now, zone) });
  const formatZoneTitle = (zone) => `${format.zoneName(zone)} (${formatUtcOffset(zone, now)})`;
  const priceIn = (code) => t("details.samplePrice", { price: format.money(SAMPLE_PRICE, code) });
  const zones = distinct(timezone, atPin.timezone, ...timeZonesOf(country));
  const currencies = distinct(currency, atPin.currency, ...WIDELY_USED_CURRENCIES);

  return (
    <>
      <ChoiceField
        form={form}
        name="timezone"
        label={t("details.timezone")}
        icon="time-outline"
        options={zones.map((value) => ({ value, title: formatZoneTitle(value), detail: timeIn(value) }))}
        hint={timezone && timeIn(timezone)}
      />
      <ChoiceField
        form={form}
        name="currency"
        label={t("details.currency")}
        icon="cash-outline"
        options={currencies.map((value) => ({ value, title: value, detail: priceIn(value) }))}
        hint={t("errors.currency_fixed")}
        disabled={currencyFixed}
      />
    </>
  );
};

export default RegionFields;
