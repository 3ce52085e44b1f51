import { View } from "react-native";

import { Row } from "../../components";
import { useUnreadBadge } from "../../hooks";
import { styles } from "./styles";
import Tab from "./Tab";

const TabBar = ({ state, navigation, insets }) => {
  const { count, label } = useUnreadBadge();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Row role="tablist" gap={0} style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            navigation={navigation}
            routeKey={key}
            name={name}
            isSelected={index === state.index}
            {...(name === "Notifications" && { label, badgeCount: count })}
          />
        ))}
      </Row>
    </View>
  );
};

export default TabBar;
