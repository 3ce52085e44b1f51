import { useNavigation } from "@react-navigation/native";
import { FlatList, View } from "react-native";

import { StoryRing, Text, Touchable } from "../../../components";
import { useI18n, useNow } from "../../../hooks";
import { groupStories } from "../../../utils/stories";
import { styles } from "./styles";

const StoryTray = ({ stories }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const groups = groupStories(stories, useNow());
  if (groups.length === 0) return null;

  const renderGroup = ({ item: { businessId, author, hasUnseen } }) => (
    <Touchable
      label={t(hasUnseen ? "feed.unseenStories" : "feed.seenStories", { name: author.name })}
      onPress={() => navigation.navigate("StoryViewer", { businessId, playAll: true })}
      style={styles.trayItem}
    >
      <StoryRing name={author.name} url={author.pictureUrl} size={64} hasUnseen={hasUnseen} />
      <Text variant="small" lines={1} centered style={styles.trayName}>
        {author.name}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.tray}>
      <FlatList
        horizontal
        data={groups}
        keyExtractor={({ businessId }) => businessId}
        renderItem={renderGroup}
        showsHorizontalScrollIndicator={false}
        style={styles.trayList}
        contentContainerStyle={styles.trayContent}
      />
    </View>
  );
};

export default StoryTray;
