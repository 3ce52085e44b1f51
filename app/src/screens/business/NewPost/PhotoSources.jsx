import { ActivityIndicator } from "react-native";

import { Button, Card, Column, IconDisc, Text } from "../../../components";
import { useAnnouncement, useI18n } from "../../../hooks";
import { colors } from "../../../theme";
import { INVITATION_ICON_SIZE, styles } from "./styles";

/** Shown until the first photo is added. */
const PhotoSources = ({ kind, isAdding, onChoose }) => {
  const { t } = useI18n();
  useAnnouncement(isAdding && t("composer.preparing"));

  return (
    <Card>
      <Column centered style={styles.invitation}>
        {isAdding ? (
          <ActivityIndicator aria-hidden size="large" color={colors.primary} style={styles.spinner} />
        ) : (
          <IconDisc icon={kind === "story" ? "time-outline" : "images-outline"} size={INVITATION_ICON_SIZE} />
        )}
        <Text variant="muted" centered>
          {t(isAdding ? "composer.preparing" : `composer.${kind}.hint`)}
        </Text>
      </Column>
      <Button
        variant="outline"
        icon="images-outline"
        title={t(`composer.${kind}.library`)}
        disabled={isAdding}
        onPress={() => onChoose("library")}
      />
      <Button
        variant="outline"
        icon="camera-outline"
        title={t("common.picture.camera")}
        disabled={isAdding}
        onPress={() => onChoose("camera")}
      />
    </Card>
  );
};

export default PhotoSources;
