import { useNavigation } from "@react-navigation/native";

import { ListRow, Photo, Section, Text } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import LongSection from "../Cash/LongSection";
import { styles } from "./styles";

const PostsSection = ({ current: { posts } }) => {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const { currency } = useWorkplace();

  if (posts.length === 0) {
    return (
      <Section title={t("insights.posts.title")}>
        <ListRow icon="images-outline" title={t("insights.posts.none")} detail={t("insights.posts.noneHint")} />
      </Section>
    );
  }

  const renderRow = ({ id, caption, mediaUrl, bookingCount, bookedValue }) => (
    <ListRow
      key={id}
      leading={<Photo url={mediaUrl} thumbnail style={styles.thumbnail} />}
      title={t("insights.posts.bookings", { count: bookingCount })}
      trailing={<Text variant="money">{format.money(bookedValue, currency)}</Text>}
      onPress={() => navigation.navigate("Post", { postId: id })}
    >
      {caption ? (
        <Text variant="small" lines={2}>
          {caption}
        </Text>
      ) : null}
    </ListRow>
  );

  return <LongSection title={t("insights.posts.title")} items={posts} renderRow={renderRow} />;
};

export default PostsSection;
