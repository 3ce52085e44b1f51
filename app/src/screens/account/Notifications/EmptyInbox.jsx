import { useNavigation } from "@react-navigation/native";

import { EmptyState } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";

const EmptyInbox = () => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const workplace = useWorkplace();
  const openFirstTab = () => navigation.navigate("Home", { screen: workplace ? "Agenda" : "Discover" }, { pop: true });

  return (
    <EmptyState
      icon="notifications-outline"
      title={t("notifications.empty")}
      message={t(workplace ? "notifications.emptyWork" : "notifications.emptyClient")}
      action={{ title: t(workplace ? "notifications.openAgenda" : "bookings.discover"), onPress: openFirstTab }}
    />
  );
};

export default EmptyInbox;
