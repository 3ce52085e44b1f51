import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Card, CrashBoundary } from "../../../components";
import { useGateways, useIsTablet } from "../../../hooks";
import { CATEGORY_ICONS } from "../../../theme/looks";
import { styles } from "./styles";

const CLOSEST_VIEW_KM = 0.5;
const ROOM_FOR_PINS = 1.2;
const FRAMED_PIN_COUNT = 6;

/** Once the map has failed there is only the list. `hidden` makes room for the action of an empty or failed search. */
const ResultsMap = ({ hidden, area: { point, radiusKm }, businesses, selectedId, onSelect }) => {
  const { map } = useGateways();
  const isTablet = useIsTablet();
  const navigation = useNavigation();
  const [works, setWorks] = useState(map.isAvailable);
  if (hidden || !works) return null;

  // In a city the nearest pins would overlap in a view of all the results.
  const farthestKm = businesses.slice(0, FRAMED_PIN_COUNT).at(-1)?.distanceKm ?? radiusKm;
  const pins = businesses.map(({ id, name, category, point }) => ({
    id,
    point,
    icon: CATEGORY_ICONS[category],
    label: name,
  }));

  // Android loads no tiles under another screen, as after a launch from a notification, so that timeout is no failure.
  const handleError = () => {
    if (navigation.isFocused()) setWorks(false);
  };

  return (
    <CrashBoundary fallback={null}>
      <Card flush>
        <map.View
          center={point}
          radiusKm={radiusKm}
          viewKm={Math.max(farthestKm * ROOM_FOR_PINS, CLOSEST_VIEW_KM)}
          pins={pins}
          selectedId={selectedId}
          onPressPin={onSelect}
          onError={handleError}
          style={isTablet ? styles.tallMap : styles.map}
        />
      </Card>
    </CrashBoundary>
  );
};

export default ResultsMap;
