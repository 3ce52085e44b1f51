import { Chip } from "../../../components";
import { useI18n } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";

const AreaChip = ({ area: { name, radiusKm }, onPress }) => {
  const { t, format } = useI18n();
  const title = joinDetails(name ?? t("discover.nearMe"), format.distance(radiusKm));
  return <Chip icon="location-outline" title={title} onPress={onPress} />;
};

export default AreaChip;
