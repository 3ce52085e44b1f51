import { useNavigation } from "@react-navigation/native";

import { useGateways, useI18n, useOverlays } from "../../../../hooks";
import { joinDetails } from "../../../../utils/joinDetails";

/** Closes the form, and says where the appointment went. `wording` is the key of a string that takes `when`. */
export const useAfterPlacing = (wording) => {
  const { t, format } = useI18n();
  const { haptics } = useGateways();
  const { toast } = useOverlays();
  const navigation = useNavigation();

  return ({ start, timezone, warnings }) => {
    const isOutside = warnings.includes("outside_hours");
    const saved = t(wording, { when: format.moment(start, timezone) });
    haptics.success();
    toast(joinDetails(saved, isOutside && t("placement.savedOutsideHours")), isOutside ? "warning" : "success");
    navigation.goBack();
  };
};
