import { displayPhone } from "@citrine/core/contact";

import { OfflineHint, Screen, Section, Text } from "../../../components";
import { useI18n, useUser } from "../../../hooks";
import PermissionBanner from "../Notifications/PermissionBanner";
import PreferenceToggle from "./PreferenceToggle";

const NotificationSettings = () => {
  const { t } = useI18n();
  const { email, phone, workplaces } = useUser();

  return (
    <Screen title={t("notifications.settings.title")} narrow>
      <PermissionBanner />
      <OfflineHint message={t("common.needsNetworkToEdit")} />
      <Section title={t("notifications.settings.inApp")}>
        <PreferenceToggle
          name="reminders"
          icon="alarm-outline"
          title={t("notifications.settings.reminders")}
          detail={t("notifications.settings.remindersHint")}
        />
        <PreferenceToggle
          name="follows"
          icon="images-outline"
          title={t("notifications.settings.follows")}
          detail={t("notifications.settings.followsHint")}
        />
        {workplaces.length > 0 ? (
          <PreferenceToggle
            name="business"
            icon="storefront-outline"
            title={t("notifications.settings.business")}
            detail={t("notifications.settings.businessHint")}
          />
        ) : null}
      </Section>
      <Section title={t(email ? "notifications.settings.byEmail" : "notifications.settings.bySms")}>
        <PreferenceToggle
          name="messages"
          icon={email ? "mail-outline" : "chatbubble-outline"}
          title={t("notifications.settings.messages")}
          detail={t("notifications.settings.messagesHint", { address: email ?? displayPhone(phone) })}
        />
      </Section>
      <Text variant="small" centered>
        {t("notifications.settings.alwaysOn")}
      </Text>
    </Screen>
  );
};

export default NotificationSettings;
