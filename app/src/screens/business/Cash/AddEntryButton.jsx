import { useNavigation } from "@react-navigation/native";

import { IconButton } from "../../../components";
import { useI18n, useIsOnline } from "../../../hooks";
import { useReopen } from "./useReopen";

/** A closed day says so before anything is typed. `forDay` is left out for today. */
const AddEntryButton = ({ day, forDay }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openForm = () => navigation.navigate("CashEntry", { forDay });
  const [askToReopen] = useReopen(day, openForm);
  const refuse = () => askToReopen({ title: t("cash.refused"), message: t("errors.day_closed") });

  return (
    <IconButton
      onDark
      icon="add"
      label={t("cash.add")}
      disabled={!isOnline}
      onPress={day?.closed ? refuse : openForm}
    />
  );
};

export default AddEntryButton;
