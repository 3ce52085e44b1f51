import { useNavigation } from "@react-navigation/native";

import { Avatar, Banner, ListCard, Pill } from "../../../components";
import { useI18n } from "../../../hooks";

const AudienceCard = ({ business }) => {
  const { id: businessId, name, pictureUrl, isPrivate, followerCount, followRequestCount } = business;
  const { t, format } = useI18n();
  const navigation = useNavigation();

  return (
    <>
      {followRequestCount > 0 ? (
        <Banner
          tone="warning"
          icon="person-add"
          title={t("followers.requests.count", { count: followRequestCount })}
          onPress={() => navigation.navigate("FollowRequests", { businessId })}
        />
      ) : null}
      <ListCard
        leading={<Avatar name={name} url={pictureUrl} size={52} square />}
        title={t("businessProfile.followers", { count: followerCount, number: format.number(followerCount) })}
        onPress={() => navigation.navigate("Followers", { businessId })}
      >
        {isPrivate ? (
          <Pill icon="lock-closed" title={t("followers.privacy.toggle")} />
        ) : (
          <Pill icon="earth" tone="success" title={t("showcase.public")} />
        )}
      </ListCard>
    </>
  );
};

export default AudienceCard;
