import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { useAnnouncement, useI18n, useIsOnline, useWorkplace } from "../hooks";
import { useNotificationSync } from "../notifications/useNotificationSync";
import OfflinePrefetch from "./OfflinePrefetch";
import * as screens from "./screens/tabs";
import TabBar from "./TabBar/TabBar";
import { useLeftTeamNotice } from "./useLeftTeamNotice";
import { usePendingPath } from "./usePendingPath";
import { useSideChangePrompt } from "./useSideChangePrompt";

const Tabs = createBottomTabNavigator();

const TAB_SETS = {
  client: ["Discover", "Feed", "Bookings", "Notifications", "Profile"],
  owner: ["Agenda", "Clients", "Cash", "Showcase", "Manage"],
  staff: ["Agenda", "Notifications", "Profile"],
};

const Home = () => {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const workplace = useWorkplace();
  const workTabs = workplace?.isOwner ? TAB_SETS.owner : TAB_SETS.staff;
  const tabs = workplace ? workTabs : TAB_SETS.client;
  usePendingPath();
  useSideChangePrompt();
  useLeftTeamNotice();
  useNotificationSync();
  useAnnouncement(!isOnline && t("common.offline"));

  return (
    <>
      <OfflinePrefetch />
      <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {tabs.map((name) => screens[name] && <Tabs.Screen key={name} name={name} component={screens[name]} />)}
      </Tabs.Navigator>
    </>
  );
};

export default Home;
