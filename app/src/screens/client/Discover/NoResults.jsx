import { Button, EmptyState } from "../../../components";
import { useI18n } from "../../../hooks";
import { RADII_KM } from "./useSearchArea";

/** Offers a wider radius, or at the widest another place. `onClearFilters` is given while any is set. */
const NoResults = ({ area, onChooseArea, onClearFilters }) => {
  const { t, format } = useI18n();
  const choosePlace = { icon: "location-outline", title: t("discover.choosePlace"), onPress: onChooseArea };
  if (!area.point) return <EmptyState icon="compass-outline" title={t("discover.needsPlace")} action={choosePlace} />;

  const radiusKm = RADII_KM.find((km) => km > area.radiusKm);
  const widen = radiusKm && {
    icon: "expand-outline",
    title: t("discover.widen", { distance: format.distance(radiusKm) }),
    onPress: () => area.change({ radiusKm }),
  };

  return (
    <>
      <EmptyState
        icon="search-outline"
        title={t(onClearFilters ? "discover.noMatch" : "discover.nobody", { distance: format.distance(area.radiusKm) })}
        action={widen ?? choosePlace}
      />
      {onClearFilters ? <Button variant="link" title={t("discover.clearFilters")} onPress={onClearFilters} /> : null}
    </>
  );
};

export default NoResults;
