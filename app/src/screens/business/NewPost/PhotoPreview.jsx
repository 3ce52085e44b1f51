import { View } from "react-native";

import { IconButton, Photo, Pill, Row, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { colors } from "../../../theme";
import { styles } from "./styles";

/** The photo at `index`, with buttons to move or remove it. Buttons, unlike dragging, also work with a screen reader. */
const PhotoPreview = ({ photos, index, onMove, onRemove }) => {
  const { t } = useI18n();
  const position = t("posts.photo", { position: index + 1, total: photos.length });
  const hasSeveral = photos.length > 1;

  return (
    <>
      <Photo url={photos[index].uri} label={position} contentFit="contain" style={styles.preview} />
      {hasSeveral && index === 0 ? (
        <View style={styles.coverPill}>
          <Pill icon="star" title={t("composer.cover")} />
        </View>
      ) : null}
      <View style={styles.removeButton}>
        <IconButton icon="trash-outline" color={colors.inverse} label={t("common.picture.remove")} onPress={onRemove} />
      </View>
      {hasSeveral ? (
        <Row spread style={styles.toolbar}>
          <IconButton
            icon="arrow-back"
            label={t("composer.moveEarlier")}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <View style={styles.position}>
            <Text variant="strong" centered>
              {position}
            </Text>
            <Text variant="small" centered>
              {t("composer.reorderHint")}
            </Text>
          </View>
          <IconButton
            icon="arrow-forward"
            label={t("composer.moveLater")}
            disabled={index === photos.length - 1}
            onPress={() => onMove(index + 1)}
          />
        </Row>
      ) : null}
    </>
  );
};

export default PhotoPreview;
