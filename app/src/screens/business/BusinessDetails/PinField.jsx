import { useState } from "react";
import { useWatch } from "react-hook-form";

import { Banner, Button, Card, CrashBoundary, Field, Text } from "../../../components";
import { useAction, useGateways, useI18n, useOverlays } from "../../../hooks";
import { CATEGORY_ICONS } from "../../../theme/looks";
import { fillIn } from "../../../utils/fillIn";
import { styles } from "./styles";

const PIN_ID = "business";

const PinField = ({ form }) => {
  const { t } = useI18n();
  const { location, map } = useGateways();
  const { toast } = useOverlays();
  const [hasMap, setHasMap] = useState(map.isAvailable);
  const [point, category, country] = useWatch({ control: form.control, name: ["point", "category", "country"] });
  const { atPin } = form;
  const move = (to) => fillIn(form, { point: to });

  const [moveToPhone, isLocating] = useAction(async () => {
    const position = await location.locate({ ask: true });
    if (position.problem) return toast(t(`details.position.${position.problem}`), "warning");
    move(position.point);
    toast(t("details.pinMoved"));
  });

  if (!point) return null;
  const noMap = <Banner icon="map-outline" message={t("details.noMap")} />;

  return (
    <Field label={t("details.pin")}>
      {hasMap ? (
        <CrashBoundary fallback={noMap}>
          <Card flush>
            <map.View
              center={point}
              pins={[{ id: PIN_ID, point, icon: CATEGORY_ICONS[category], label: t("details.pin") }]}
              selectedId={PIN_ID}
              onPickPoint={move}
              onError={() => setHasMap(false)}
              style={styles.map}
            />
          </Card>
          <Text variant="small">{t("details.pinHint")}</Text>
        </CrashBoundary>
      ) : (
        noMap
      )}
      {atPin.country && atPin.country !== country ? (
        <Banner tone="warning" message={t("details.pinAbroad", { town: atPin.locality })} />
      ) : null}
      <Button
        variant="outline"
        icon="locate"
        title={t("details.usePosition")}
        busy={isLocating}
        onPress={moveToPhone}
      />
    </Field>
  );
};

export default PinField;
