import { View } from "react-native";

import { Badge, Icon, Row, Text, Touchable } from "../../components";
import { useI18n, useUnreadBadge } from "../../hooks";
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

const TabBar = ({ state, navigation, insets }) => {
  const { t } = useI18n();
  const unreadBadge = useUnreadBadge();

  const renderTab = ({ key, name }, index) => {
    const selected = index === state.index;
    const ink = selected ? colors.primary : colors.muted;
    const badge = name === "Notifications" ? unreadBadge : undefined;
    const openTab = () => {
      navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
      navigation.navigate(name);
    };
    return (
      <Touchable
        key={key}
        role="tab"
        aria-selected={selected}
        label={badge?.label}
        onPress={openTab}
        style={styles.tab}
      >
        <View style={styles.icon}>
          <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} size={24} color={ink} />
          <Badge count={badge?.count} style={styles.badge} />
        </View>
        <Text
          variant={selected ? "label" : "small"}
          color={ink}
          lines={1}
          allowFontScaling={false}
          style={styles.title}
        >
          {t(`tabs.${name}`)}
        </Text>
      </Touchable>
    );
  };

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Row role="tablist" gap={0} style={styles.tabs}>
        {state.routes.map(renderTab)}
      </Row>
    </View>
  );
};

export default TabBar;
