import { memo } from "react";
import { View } from "react-native";

import { Badge, Icon, Text, Touchable } from "../../components";
import { useI18n } from "../../hooks";
import { colors } from "../../theme";
import { styles } from "./styles";

const ICONS = {
  Discover: "compass",
  Feed: "images",
  Bookings: "calendar",
  Notifications: "notifications",
  Profile: "person",
  Agenda: "calendar",
  Clients: "people",
  Cash: "cash",
  Showcase: "images",
  Manage: "settings",
};

const Tab = ({ navigation, routeKey, name, isSelected, label, badgeCount }) => {
  const { t } = useI18n();
  const color = isSelected ? colors.primary : colors.muted;

  const openTab = () => {
    navigation.emit({ type: "tabPress", target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  };

  return (
    <Touchable role="tab" aria-selected={isSelected} label={label} onPress={openTab} style={styles.tab}>
      <View style={styles.icon}>
        <Icon name={isSelected ? ICONS[name] : `${ICONS[name]}-outline`} size={24} color={color} />
        <Badge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant={isSelected ? "label" : "small"}
        color={color}
        lines={1}
        allowFontScaling={false}
        style={styles.title}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
};

export default memo(Tab);
