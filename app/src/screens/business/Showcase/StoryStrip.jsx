import { HOUR, MINUTE, toMs } from "@citrine/core/time";
import { useNavigation } from "@react-navigation/native";
import { ScrollView, StyleSheet, View } from "react-native";

import { Column, Icon, Photo, Pill, Text, Touchable } from "../../../components";
import { useI18n, useNow } from "../../../hooks";
import { styles } from "./styles";

/** Whole hours, or minutes during the last hour. */
const roundToMinutes = (durationMs) =>
  durationMs < HOUR ? Math.ceil(durationMs / MINUTE) : (Math.round(durationMs / HOUR) * HOUR) / MINUTE;

const StoryTile = ({ story, now }) => {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const duration = format.duration(roundToMinutes(toMs(story.expiresAt) - now));

  return (
    <Touchable
      label={story.hidden ? t("showcase.openHiddenStory") : t("showcase.openStory", { duration })}
      onPress={() => navigation.navigate("StoryViewer", { businessId: story.authorBusinessId, storyId: story.id })}
      style={[styles.storyTile, styles.liveStory]}
    >
      <Photo url={story.mediaUrls[0]} thumbnail style={StyleSheet.absoluteFill} />
      {story.hidden ? (
        <Pill tone="danger" icon="eye-off" title={t("posts.hidden")} />
      ) : (
        <Pill icon="time" title={duration} />
      )}
    </Touchable>
  );
};

/** The owner's live stories, newest first, each with the time that it has left. */
const StoryStrip = ({ stories, onAdd }) => {
  const { t } = useI18n();
  const now = useNow();
  const liveStories = stories.filter(({ expiresAt }) => toMs(expiresAt) > now);

  return (
    <Column>
      <Text role="heading" aria-level={2} variant="overline">
        {t("showcase.stories")}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.storyStrip}
        contentContainerStyle={styles.storyStripContent}
      >
        <Touchable onPress={onAdd} style={[styles.storyTile, styles.addStory]}>
          <View style={styles.addStoryIcon}>
            <Icon name="add" size={24} />
          </View>
          <Text variant="label" centered maxFontSizeMultiplier={1.3}>
            {t("showcase.addStory")}
          </Text>
        </Touchable>
        {liveStories.map((story) => (
          <StoryTile key={story.id} story={story} now={now} />
        ))}
      </ScrollView>
    </Column>
  );
};

export default StoryStrip;
