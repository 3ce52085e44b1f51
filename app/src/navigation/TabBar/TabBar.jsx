import { View } from "react-native";

import { Icon, Row, Text, Touchable } from "../../components";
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

const TabBar = ({ state, navigation, insets }) => {
  const { t } = useI18n();

  const renderTab = ({ key, name }, index) => {
    const selected = index === state.index;
    const ink = selected ? colors.primary : colors.muted;
    const open = () => {
      navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
      navigation.navigate(name);
    };
    return (
      <Touchable key={key} role="tab" aria-selected={selected} onPress={open} style={styles.tab}>
        <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} size={24} color={ink} />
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
