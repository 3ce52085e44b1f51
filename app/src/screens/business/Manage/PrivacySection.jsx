import { useNavigation } from "@react-navigation/native";

import { useBusinessQuery, useChangeBusinessMutation } from "../../../api/businesses";
import { Badge, ListRow, RetryBanner, Section, ToggleRow } from "../../../components";
import { useAction, useI18n, useIsOnline, useOverlays } from "../../../hooks";

/** Who may see and follow a business, for its owner. */
const PrivacySection = ({ businessId }) => {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const isOnline = useIsOnline();
  const businessQuery = useBusinessQuery(businessId);
  const [changeBusiness] = useChangeBusinessMutation();

  const [changePrivacy] = useAction(async (isPrivate) => {
    const visibility = isPrivate ? "private" : "public";
    const isConfirmed = await confirm({
      icon: isPrivate ? "lock-closed-outline" : "earth-outline",
      title: t(`followers.privacy.${visibility}.title`),
      message: t(`followers.privacy.${visibility}.message`),
      yes: t(`followers.privacy.${visibility}.yes`),
      no: t("common.cancel"),
    });
    if (isConfirmed) await changeBusiness({ businessId, isPrivate }).unwrap();
  });

  const business = businessQuery.currentData;
  if (!business) return <RetryBanner query={businessQuery} title={t("followers.privacy.loadFailed")} />;
  const { isPrivate, followerCount, followRequestCount } = business;

  return (
    <Section title={t("followers.privacy.title")}>
      <ToggleRow
        icon="lock-closed-outline"
        title={t("followers.privacy.toggle")}
        detail={t(isOnline ? "followers.privacy.toggleHint" : "common.needsNetwork")}
        value={isPrivate}
        disabled={!isOnline}
        onChange={changePrivacy}
      />
      {isPrivate ? (
        <ListRow
          icon="person-add-outline"
          title={t("followers.requests.title")}
          detail={followRequestCount ? undefined : t("followers.requests.empty")}
          trailing={<Badge count={followRequestCount} />}
          onPress={() => navigation.navigate("FollowRequests", { businessId })}
        />
      ) : null}
      <ListRow
        icon="heart-outline"
        title={t("followers.privacy.lists")}
        detail={t("businessProfile.followers", { count: followerCount, number: format.number(followerCount) })}
        onPress={() => navigation.navigate("Followers", { businessId })}
      />
    </Section>
  );
};

export default PrivacySection;
