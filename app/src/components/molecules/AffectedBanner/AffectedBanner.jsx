import { useNavigation } from "@react-navigation/native";

import { useAffectedCount, useI18n } from "../../../hooks";
import Banner from "../Banner/Banner";

/** Stays in the owner's sight for as long as a booking has nobody to do it. */
const AffectedBanner = () => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const count = useAffectedCount();
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      title={t("affected.count", { count })}
      onPress={() => navigation.navigate("AffectedBookings")}
    />
  );
};

export default AffectedBanner;
