import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Grid, Icon, Photo, Text, Touchable } from "../../../components";
import { useI18n } from "../../../hooks";
import { colors, space } from "../../../theme";
import { styles } from "./styles";

const COLUMN_COUNT = 5;

const Thumbnails = ({ photos, selectedIndex, canAdd, isAdding, onSelect, onAdd }) => {
  const { t } = useI18n();

  const renderThumbnail = ({ uri }, index) => (
    <Touchable
      key={uri}
      role="radio"
      aria-checked={index === selectedIndex}
      label={t("posts.photo", { position: index + 1, total: photos.length })}
      onPress={() => onSelect(index)}
      style={[styles.thumbnail, index === selectedIndex && styles.selectedThumbnail]}
    >
      <Photo url={uri} style={[StyleSheet.absoluteFill, styles.thumbnailPhoto]} />
      <View style={styles.numberBadge}>
        <Text variant="label" color={colors.inverse} allowFontScaling={false}>
          {index + 1}
        </Text>
      </View>
    </Touchable>
  );

  return (
    <View style={styles.thumbnails}>
      <Grid columns={COLUMN_COUNT} gap={space.gap}>
        {photos.map(renderThumbnail)}
        {canAdd ? (
          <Touchable
            label={t("composer.addPhotos")}
            aria-busy={isAdding}
            disabled={isAdding}
            onPress={onAdd}
            style={[styles.thumbnail, styles.addTile]}
          >
            {isAdding ? <ActivityIndicator aria-hidden color={colors.primary} /> : <Icon name="add" size={26} />}
          </Touchable>
        ) : null}
      </Grid>
    </View>
  );
};

export default Thumbnails;
