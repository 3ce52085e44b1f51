import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { useOverlays } from "../overlays/context";
import { useI18n } from "./useI18n";

/** Asks before a screen with unsaved changes is left, by any button or gesture. */
export const useDiscardGuard = (hasChanges) => {
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const { t } = useI18n();

  usePreventRemove(hasChanges, async ({ data }) => {
    const discard = await confirm({
      tone: "danger",
      icon: "create-outline",
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      yes: t("common.discard.yes"),
      no: t("common.discard.no"),
    });
    if (discard) navigation.dispatch(data.action);
  });
};
