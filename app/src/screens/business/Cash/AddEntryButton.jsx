import { useNavigation } from "@react-navigation/native";

import { IconButton } from "../../../components";
import { useI18n, useIsOnline } from "../../../hooks";
import { useClosedDayGuard } from "./useClosedDayGuard";

/** A closed day says so before anything is typed. `forDay` is left out for today. */
const AddEntryButton = ({ day, forDay }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const runOnOpenDay = useClosedDayGuard(day);
  const openForm = () => navigation.navigate("CashEntry", { forDay });

  return (
    <IconButton onDark icon="add" label={t("cash.add")} disabled={!isOnline} onPress={() => runOnOpenDay(openForm)} />
  );
};

export default AddEntryButton;
