import { useDispatch, useSelector } from "react-redux";

import { Banner } from "../../../components";
import { useAction, useGateways, useI18n } from "../../../hooks";
import { requestNotificationPermission, selectNotificationPermission } from "../../../store/notificationPermission";

/** Leads to the system prompt while it can still be shown, and to the system settings after a refusal. */
const PermissionBanner = () => {
  const { t } = useI18n();
  const { links } = useGateways();
  const dispatch = useDispatch();
  const permission = useSelector(selectNotificationPermission);
  const [requestPermission] = useAction(() => dispatch(requestNotificationPermission()));
  const [openSettings] = useAction(links.openSettings);

  if (permission === "requestable") {
    return (
      <Banner
        icon="notifications"
        title={t("notifications.permission.request")}
        message={t("notifications.permission.requestHint")}
        onPress={requestPermission}
      />
    );
  }
  if (permission === "denied") {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title={t("notifications.permission.denied")}
        message={t("notifications.permission.deniedHint")}
        onPress={openSettings}
      />
    );
  }
  return null;
};

export default PermissionBanner;
