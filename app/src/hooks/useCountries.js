import { isCountry } from "@citrine/core/contact";

import { useCountriesQuery } from "../api/places";
import { useGateways } from "../gateways/context";
import { useI18n } from "./useI18n";

/** The query for every country's `{code, name, callingCode}`, in the reader's language. */
export const useCountries = () => useCountriesQuery(useI18n().locale, { refetchOnMountOrArgChange: false });

/** The code of the device's country, or undefined when it has none that the server knows. */
export const useDeviceCountry = () => {
  const country = useGateways().device.country();
  return country && isCountry(country) ? country : undefined;
};
