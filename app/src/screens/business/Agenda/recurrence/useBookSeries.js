import { useNavigation } from "@react-navigation/native";

import { useBookSeriesMutation } from "../../../../api/series";
import { useCreate, useGateways, useI18n, useOverlays } from "../../../../hooks";

/** Returns a function that saves a series and closes the form, or throws. */
export const useBookSeries = () => {
  const { t } = useI18n();
  const { haptics } = useGateways();
  const { toast } = useOverlays();
  const navigation = useNavigation();
  const createSeries = useCreate(useBookSeriesMutation());

  return async (request) => {
    const { items } = await createSeries(request);
    haptics.success();
    toast(t("series.booked", { count: items.length }));
    navigation.goBack();
  };
};
