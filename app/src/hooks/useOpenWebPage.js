import { useGateways } from "../gateways/context";
import { useOverlays } from "../overlays/context";
import { useI18n } from "./useI18n";

/** Returns `openWebPage(path)`, which opens a page of the server in the browser, in the app's language. */
export const useOpenWebPage = () => {
  const { config, links } = useGateways();
  const { toast } = useOverlays();
  const { t, locale } = useI18n();
  return async (path) => {
    const url = `${config.apiUrl}${path}`;
    const isOpened = await links.open(`${url}?lang=${locale}`);
    if (!isOpened) toast(t("legal.cannotOpen", { url }), "info");
  };
};
