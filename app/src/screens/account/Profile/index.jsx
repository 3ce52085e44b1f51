import { displayPhone } from "@citrine/core/contact";

import { Avatar, ListCard, ListRow, Screen, Section } from "../../../components";
import { useGateways, useI18n, useUser, useWorkplace } from "../../../hooks";
import PrivacySection from "../../business/Manage/PrivacySection";
import AccountSection from "./AccountSection";
import FeedSection from "./FeedSection";
import PreferencesSection from "./PreferencesSection";
import SidesSection from "./SidesSection";

const Profile = ({ navigation, route }) => {
  const { t } = useI18n();
  const { config } = useGateways();
  const user = useUser();
  const workplace = useWorkplace();

  return (
    <Screen title={t(route.name === "Settings" ? "manage.settings" : "tabs.Profile")} narrow>
      <ListCard
        label={t("profile.edit")}
        leading={<Avatar name={user.displayName} url={user.avatarUrl} size={64} />}
        title={user.displayName}
        detail={user.email ?? displayPhone(user.phone)}
        onPress={() => navigation.navigate("EditProfile")}
      />
      <SidesSection />
      {workplace?.isOwner ? <PrivacySection businessId={workplace.businessId} /> : null}
      <PreferencesSection />
      <FeedSection />
      <AccountSection />
      <Section>
        <ListRow
          icon="information-circle-outline"
          title={t("about.title")}
          detail={t("profile.version", { version: config.version })}
          onPress={() => navigation.navigate("About")}
        />
      </Section>
    </Screen>
  );
};

export default Profile;
