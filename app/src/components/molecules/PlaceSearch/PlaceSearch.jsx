import { useState } from "react";

import { usePlacesQuery } from "../../../api/places";
import { useDebounced, useDeviceCountry, useI18n } from "../../../hooks";
import { space } from "../../../theme";
import Column from "../../atoms/Column/Column";
import Skeleton from "../../atoms/Skeleton/Skeleton";
import CountryPicker from "../CountryPicker/CountryPicker";
import Field from "../Field/Field";
import Loaded from "../Loaded/Loaded";
import SearchBox from "../SearchBox/SearchBox";
import PlaceList from "./PlaceList";

const MOST_SHOWN = 6;

/**
 * Finds a city or postcode, in a screen or a sheet. It asks for the `country` unless given one.
 * `onPick` gets `{label, name, postcode, country, point}`.
 */
const PlaceSearch = ({ country: givenCountry, onPick }) => {
  const { t } = useI18n();
  const [chosenCountry, setCountry] = useState(useDeviceCountry());
  const country = givenCountry ?? chosenCountry;
  const [typed, setTyped] = useState("");
  const q = useDebounced(typed.trim());
  const places = usePlacesQuery({ q, country, limit: MOST_SHOWN }, { skip: !q });

  const list = ({ items }) => <PlaceList places={items} onPick={onPick} />;
  // The last answer stays while the next is on its way, so the list doesn't blink at each letter.
  const meanwhile = places.data ? list(places.data) : <Skeleton cards={1} />;

  return (
    <Column gap={space.card}>
      {givenCountry ? null : <CountryPicker value={country} onChange={setCountry} />}
      <Field label={t("places.search")}>
        <SearchBox
          label={t("places.search")}
          placeholder={t("places.startTyping")}
          value={typed}
          onChange={setTyped}
          autoFocus={Boolean(givenCountry)}
        />
      </Field>
      {q ? (
        <Loaded query={places} placeholder={meanwhile}>
          {list}
        </Loaded>
      ) : null}
    </Column>
  );
};

export default PlaceSearch;
