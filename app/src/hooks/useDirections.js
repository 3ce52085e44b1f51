import { Platform } from "react-native";

import { useGateways } from "../gateways/context";
import { useOverlays } from "../overlays/context";
import { useI18n } from "./useI18n";

const directionsUrl = ({ lat, lng }) =>
  Platform.select({ ios: `maps://?daddr=${lat},${lng}`, default: `geo:${lat},${lng}?q=${lat},${lng}` });

/** Hands a point to the phone's own maps app. */
export const useDirections = () => {
  const { links } = useGateways();
  const { toast } = useOverlays();
  const { t } = useI18n();
  return async (point) => {
    if (!(await links.open(directionsUrl(point)))) toast(t("bookings.noMapsApp"), "info");
  };
};
