import { useNavigation } from "@react-navigation/native";

import { Avatar, StoryRing, Touchable } from "../../../components";
import { useI18n, useNow } from "../../../hooks";
import { groupStories } from "../../../utils/stories";

const SIZE = 76;

/** The business's picture. While it has `stories` and is not muted, it has a ring and opens them. */
const ProfileAvatar = ({ business: { id: businessId, name, pictureUrl, muted }, stories = [] }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [group] = groupStories(stories, useNow());
  if (!group || muted) return <Avatar name={name} url={pictureUrl} size={SIZE} />;

  return (
    <Touchable
      label={t(group.hasUnseen ? "feed.unseenStories" : "feed.seenStories", { name })}
      onPress={() => navigation.navigate("StoryViewer", { businessId })}
    >
      <StoryRing name={name} url={pictureUrl} size={SIZE} hasUnseen={group.hasUnseen} />
    </Touchable>
  );
};

export default ProfileAvatar;
