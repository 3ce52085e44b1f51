import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Icon, Photo, Text, Touchable } from "../../../components";
import { useI18n } from "../../../hooks";
import { colors } from "../../../theme";
import { styles } from "./styles";

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 1.91;

const Arrow = ({ icon, style, ...touchableProps }) => (
  <Touchable style={[styles.arrow, style]} {...touchableProps}>
    <View style={styles.arrowDisc}>
      <Icon name={icon} size={16} color={colors.inverse} />
    </View>
  </Touchable>
);

/**
 * The photos of a post, one per page. The frame is sized from `post.aspectRatio`, so loading causes no layout shift.
 * Only the photo at `photoIndex` and its neighbours are mounted.
 */
const Carousel = ({ post, photoIndex, onIndexChange, contentFit }) => {
  const { t } = useI18n();
  const scrollViewRef = useRef(null);
  const [pageWidth, setPageWidth] = useState(0);
  const photoCount = post.mediaUrls.length;
  const aspectRatio = Math.min(Math.max(post.aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);

  const scrollToPhoto = (index, animated = true) => scrollViewRef.current?.scrollTo({ x: index * pageWidth, animated });

  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A covered screen can report a width of 0.
    if (layout.width > 0) setPageWidth(layout.width);
  };

  const handleScroll = ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
    const index = Math.round(contentOffset.x / layoutMeasurement.width);
    // Overscroll on iOS produces an index out of range.
    if (index >= 0 && index < photoCount) onIndexChange(index);
  };

  return (
    <View style={[styles.carousel, { aspectRatio }]} onLayout={handleLayout}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        scrollEnabled={photoCount > 1}
        tabIndex={photoCount > 1 ? 0 : -1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        style={StyleSheet.absoluteFill}
        // Keeps the same photo in view after a rotation.
        onContentSizeChange={() => scrollToPhoto(photoIndex, false)}
      >
        {post.mediaUrls.map((url, index) => (
          <View key={index} aria-hidden={index !== photoIndex} style={{ width: pageWidth, aspectRatio }}>
            {Math.abs(index - photoIndex) <= 1 ? (
              <Photo
                url={url}
                label={t("posts.photo", { position: index + 1, total: photoCount })}
                contentFit={contentFit}
                style={styles.fill}
              />
            ) : null}
          </View>
        ))}
      </ScrollView>
      {photoCount > 1 ? (
        <View aria-hidden style={styles.counter}>
          <Text variant="label" color={colors.inverse}>{`${photoIndex + 1}/${photoCount}`}</Text>
        </View>
      ) : null}
      {photoIndex > 0 ? (
        <Arrow
          icon="chevron-back"
          label={t("posts.previousPhoto")}
          style={styles.previousArrow}
          onPress={() => scrollToPhoto(photoIndex - 1)}
        />
      ) : null}
      {photoIndex < photoCount - 1 ? (
        <Arrow
          icon="chevron-forward"
          label={t("posts.nextPhoto")}
          style={styles.nextArrow}
          onPress={() => scrollToPhoto(photoIndex + 1)}
        />
      ) : null}
    </View>
  );
};

export default Carousel;
