import { useDispatch } from "react-redux";

import { Banner } from "../../../components";
import { useAction, useGateways, useI18n } from "../../../hooks";
import { requestNotificationPermission } from "../../../store/notificationPermission";

/** Leads to the system prompt while it can still be shown, and to the system settings after a refusal. */
const PermissionBanner = ({ isDenied }) => {
  const { t } = useI18n();
  const { links } = useGateways();
  const dispatch = useDispatch();
  const [requestPermission] = useAction(() => dispatch(requestNotificationPermission()));
  const [openSettings] = useAction(links.openSettings);

  if (isDenied) {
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
  return (
    <Banner
      icon="notifications"
      title={t("notifications.permission.request")}
      message={t("notifications.permission.requestHint")}
      onPress={requestPermission}
    />
  );
};

export default PermissionBanner;
