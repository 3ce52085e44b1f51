import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button, Column, Photo, Text, Touchable } from "../../../components";
import { useI18n } from "../../../hooks";
import { colors } from "../../../theme";
import { styles } from "./styles";

/** The current story's photo under its two tap zones. `status` is "loading", "loaded" or "failed". */
const StoryPhoto = ({ playlist, status, onStatusChange, onLongPress }) => {
  const { t } = useI18n();
  return (
    <View style={styles.stage}>
      {status === "failed" ? null : (
        <Photo
          url={playlist.story.mediaUrls[0]}
          contentFit="contain"
          style={[StyleSheet.absoluteFill, styles.photo]}
          onLoad={() => onStatusChange("loaded")}
          onError={() => onStatusChange("failed")}
        />
      )}
      {status === "loading" ? <ActivityIndicator aria-label={t("common.loading")} color={colors.inverse} /> : null}
      <Touchable
        label={t("feed.previousStory")}
        style={styles.previousZone}
        onPress={playlist.showPrevious}
        onLongPress={onLongPress}
      />
      <Touchable
        label={t("feed.nextStory")}
        style={styles.nextZone}
        onPress={playlist.showNext}
        onLongPress={onLongPress}
      />
      {status === "failed" ? (
        <Column centered>
          <Text variant="heading" color={colors.inverse}>
            {t("common.loadFailed")}
          </Text>
          <Button
            variant="outline"
            icon="refresh"
            title={t("common.retry")}
            onPress={() => onStatusChange("loading")}
          />
        </Column>
      ) : null}
    </View>
  );
};

export default StoryPhoto;
