import { useState } from "react";

import { useCountries, useDeviceCountry, useI18n } from "../../../hooks";
import EmptyState from "../EmptyState/EmptyState";
import Loaded from "../Loaded/Loaded";
import Menu from "../Menu/Menu";
import SearchBox from "../SearchBox/SearchBox";
import { matchCountries, suggestCountries } from "./matchCountries";

const CountrySearch = ({ selected = null, withCallingCode, onChoose }) => {
  const { t, locale } = useI18n();
  const countries = useCountries();
  const deviceCountry = useDeviceCountry();
  const [typed, setTyped] = useState("");

  const list = ({ items }) => {
    const shown = typed.trim()
      ? matchCountries(items, typed)
      : suggestCountries(items, locale, selected, deviceCountry);
    if (shown.length === 0) return <EmptyState icon="earth-outline" title={t("places.noCountry")} />;
    const options = shown.map(({ code, name, callingCode }) => ({
      value: code,
      title: name,
      detail: withCallingCode && callingCode,
    }));
    return <Menu options={options} selected={selected} onChoose={onChoose} />;
  };

  return (
    <>
      <SearchBox label={t("places.searchCountry")} value={typed} onChange={setTyped} />
      <Loaded query={countries}>{list}</Loaded>
    </>
  );
};

export default CountrySearch;
