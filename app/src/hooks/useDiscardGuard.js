import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { useOverlays } from "../overlays/context";

/** Asks before a screen with unsaved changes is left, by any button or gesture. */
export const useDiscardGuard = (hasChanges) => {
  const navigation = useNavigation();
  const { confirmDiscard } = useOverlays();

  usePreventRemove(hasChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
};
