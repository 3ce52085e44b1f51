import { LEGAL_PATHS } from "@citrine/core/paths";

import { useI18n, useOpenWebPage } from "../../../hooks";
import Banner from "../Banner/Banner";

const SuspendedBanner = () => {
  const { t } = useI18n();
  const openWebPage = useOpenWebPage();
  return (
    <Banner
      tone="danger"
      icon="shield"
      title={t("legal.suspended")}
      message={t("legal.suspendedHint")}
      onPress={() => openWebPage(LEGAL_PATHS.contact)}
    />
  );
};

export default SuspendedBanner;
