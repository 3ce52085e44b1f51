import { useSelector } from "react-redux";

import { useMarkNoticesReadMutation, useNoticesInfiniteQuery } from "../../../api/notifications";
import { IconButton, PagedList, Screen } from "../../../components";
import { useAction, useI18n, useIsOnline, useSideId, useUnreadBadge, useWorkplace } from "../../../hooks";
import { selectNotificationPermission } from "../../../store/notificationPermission";
import EmptyInbox from "./EmptyInbox";
import NoticeCard from "./NoticeCard";
import OtherSideBanner from "./OtherSideBanner";
import PermissionBanner from "./PermissionBanner";
import { useOtherUnreadSides } from "./useOtherUnreadSides";

const renderNotice = (notice) => <NoticeCard notice={notice} />;

const Notifications = ({ navigation }) => {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const workplace = useWorkplace();
  const sideId = useSideId();
  const notices = useNoticesInfiniteQuery(sideId);
  const unreadCount = useUnreadBadge().count;
  const [markNoticesRead] = useMarkNoticesReadMutation();
  const [markAllRead] = useAction(() => markNoticesRead({ sideId }).unwrap());
  const permission = useSelector(selectNotificationPermission);
  const otherUnreadSides = useOtherUnreadSides();

  const needsPermission = permission === "requestable" || permission === "denied";
  const banners = (needsPermission || otherUnreadSides.length > 0) && (
    <>
      <PermissionBanner />
      {otherUnreadSides.map((side) => (
        <OtherSideBanner key={side.sideId} side={side} />
      ))}
    </>
  );

  return (
    <Screen
      title={t("tabs.Notifications")}
      subtitle={workplace?.name}
      actions={
        <>
          {unreadCount > 0 ? (
            <IconButton
              onDark
              icon="checkmark-done"
              label={t("notifications.markAllRead")}
              disabled={!isOnline}
              onPress={markAllRead}
            />
          ) : null}
          <IconButton
            onDark
            icon="options-outline"
            label={t("notifications.settings.title")}
            onPress={() => navigation.navigate("NotificationSettings")}
          />
        </>
      }
      scroll={false}
    >
      <PagedList query={notices} header={banners} renderItem={renderNotice} empty={<EmptyInbox />} />
    </Screen>
  );
};

export default Notifications;
