import { useI18n } from "../../../hooks";
import Text from "../../atoms/Text/Text";
import EmptyState from "../EmptyState/EmptyState";
import ListRow from "../ListRow/ListRow";
import Section from "../Section/Section";

const PlaceList = ({ places, onPick }) => {
  const { t } = useI18n();
  if (places.length === 0) {
    return <EmptyState icon="map-outline" title={t("places.noPlace")} message={t("places.noPlaceHint")} />;
  }
  return (
    <>
      <Section>
        {places.map((place) => (
          <ListRow key={place.label} icon="location-outline" title={place.label} onPress={() => onPick(place)} />
        ))}
      </Section>
      <Text variant="small" centered>
        {t("places.credit")}
      </Text>
    </>
  );
};

export default PlaceList;
