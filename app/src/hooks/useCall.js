import { displayPhone } from "@citrine/core/contact";

import { useGateways } from "../gateways/context";
import { useOverlays } from "../overlays/context";
import { useI18n } from "./useI18n";

/** Dials a number, or shows it on a device that cannot. */
export const useCall = () => {
  const { links } = useGateways();
  const { toast } = useOverlays();
  const { t } = useI18n();
  return async (phone) => {
    if (!(await links.open(`tel:${phone}`))) toast(t("common.cannotCall", { phone: displayPhone(phone) }), "info");
  };
};
