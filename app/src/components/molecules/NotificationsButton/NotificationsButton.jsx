import { useNavigation } from "@react-navigation/native";

import { useUnreadBadge } from "../../../hooks";
import IconButton from "../../atoms/IconButton/IconButton";

/** The bell in the header of each owner tab, since the owner's tab bar has no Notifications tab. */
const NotificationsButton = () => {
  const navigation = useNavigation();
  const { count, label } = useUnreadBadge();

  return (
    <IconButton
      onDark
      icon="notifications-outline"
      label={label}
      badge={count}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
};

export default NotificationsButton;
