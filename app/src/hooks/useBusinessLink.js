import { paths } from "@citrine/core/paths";

import { useGateways } from "../gateways/context";
import { useAction } from "./useAction";
import { useI18n } from "./useI18n";

/** Returns the business's public `url`, and `shareLink()`, which opens the share sheet with it. */
export const useBusinessLink = ({ businessId, name }) => {
  const { config, sharing } = useGateways();
  const { t } = useI18n();
  const url = `${config.apiUrl}${paths.business(businessId)}`;
  const [shareLink] = useAction(() => sharing.shareLink({ url, message: t("share.message", { name }) }));
  return { url, shareLink };
};
