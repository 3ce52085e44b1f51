import { displayPhone } from "@citrine/core/contact";

import { ListRow, Section } from "../../../components";
import { useCall, useDirections, useI18n } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";

const AddressSection = ({ business: { address, postcode, locality, point, phone } }) => {
  const { t } = useI18n();
  const call = useCall();
  const showDirections = useDirections();

  return (
    <Section title={t("businessProfile.findUs")}>
      {address ? (
        <ListRow
          icon="navigate-outline"
          title={address}
          detail={joinDetails([postcode, locality].filter(Boolean).join(" "), t("businessProfile.directions"))}
          onPress={() => showDirections(point)}
        />
      ) : (
        <ListRow
          icon="home-outline"
          title={locality ?? t("businessProfile.home")}
          detail={t("businessProfile.homeHint")}
        />
      )}
      <ListRow icon="call-outline" title={displayPhone(phone)} onPress={() => call(phone)} />
    </Section>
  );
};

export default AddressSection;
