import { useState } from "react";

import { Banner, Field, ListRow, PlaceSearch, Section, TextGrid, Tile } from "../../../components";
import { useAction, useGateways, useI18n, useUser } from "../../../hooks";
import { RADII_KM } from "./useSearchArea";

/** `onPick` gets one change to the search area. */
const AreaPicker = ({ radiusKm, onPick }) => {
  const { t, format } = useI18n();
  const { links, location } = useGateways();
  const { homePoint, homeLabel } = useUser();
  const [problem, setProblem] = useState();

  const [locate, isLocating] = useAction(async () => {
    const found = await location.locate({ ask: true });
    setProblem(found.problem);
    if (found.point) onPick({ place: null });
  });

  return (
    <>
      <PlaceSearch onPick={(place) => onPick({ place })} />
      <Section>
        <ListRow
          icon="navigate"
          title={t(isLocating ? "discover.locating" : "discover.useLocation")}
          onPress={locate}
        />
        {homePoint ? (
          <ListRow
            icon="home-outline"
            title={t("discover.home")}
            detail={homeLabel}
            onPress={() => onPick({ place: { point: homePoint, name: homeLabel } })}
          />
        ) : null}
      </Section>
      {problem ? (
        <Banner
          tone="warning"
          message={t(`discover.location.${problem}`)}
          onPress={problem === "denied" ? links.openSettings : undefined}
        />
      ) : null}
      <Field label={t("discover.distance")}>
        <TextGrid role="radiogroup" aria-label={t("discover.distance")} columns={3}>
          {RADII_KM.map((km) => (
            <Tile
              key={km}
              title={format.distance(km)}
              selected={km === radiusKm}
              onPress={() => onPick({ radiusKm: km })}
            />
          ))}
        </TextGrid>
      </Field>
    </>
  );
};

export default AreaPicker;
