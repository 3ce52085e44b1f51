import { LIMITS } from "@citrine/core/limits";
import { useState } from "react";

import { Button, Field, SearchBox, Text, TextGrid, Tile } from "../../../components";
import { useI18n } from "../../../hooks";
import { space } from "../../../theme";
import { fold } from "../../../utils/fold";
import { joinDetails } from "../../../utils/joinDetails";
import { toggled } from "../../../utils/toggled";

const FIRST_SHOWN = 8;
const MORE_SHOWN = 20;

/** Picks the services of a visit, in the order tapped. A long menu gets a search box. */
const ServiceTiles = ({ services, value, error, onChange }) => {
  const { t, format } = useI18n();
  const [search, setSearch] = useState("");
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);

  const matches = services.filter(({ name }) => fold(name).includes(fold(search)));
  const firstMatches = matches.slice(0, shownCount);
  const shown = services.filter((service) => value.includes(service.id) || firstMatches.includes(service));
  const isFull = value.length === LIMITS.servicesPerVisit;

  return (
    <Field label={t("manualBooking.services")} hint={matches.length === 0 && t("manualBooking.noMatch")} error={error}>
      {services.length > FIRST_SHOWN ? (
        <SearchBox label={t("manualBooking.searchServices")} value={search} onChange={setSearch} />
      ) : null}
      <TextGrid columns={2} gap={space.tight}>
        {shown.map(({ id, name, durationMin, price, currency }) => (
          <Tile
            key={id}
            role="checkbox"
            title={name}
            selected={value.includes(id)}
            disabled={isFull && !value.includes(id)}
            onPress={() => onChange(toggled(value, id))}
          >
            <Text variant="small" centered>
              {joinDetails(format.duration(durationMin), format.money(price, currency))}
            </Text>
          </Tile>
        ))}
      </TextGrid>
      {matches.length > shownCount ? (
        <Button
          variant="link"
          title={t("manualBooking.moreServices")}
          onPress={() => setShownCount(shownCount + MORE_SHOWN)}
        />
      ) : null}
    </Field>
  );
};

export default ServiceTiles;
