import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Animated, Easing, View } from "react-native";

import { Row } from "../../../components";
import { useI18n } from "../../../hooks";
import { styles } from "./styles";

const STORY_DURATION_MS = 5000;

/** Fills over `STORY_DURATION_MS` of playing time, then calls `onComplete`. */
const TimedFill = ({ isPlaying, onComplete }) => {
  const [progress] = useState(() => new Animated.Value(0));
  const remainingMsRef = useRef(STORY_DURATION_MS);
  const handleTimeout = useEffectEvent(onComplete);

  useEffect(() => {
    if (!isPlaying) return undefined;
    const duration = remainingMsRef.current;
    const startedAt = performance.now();
    const timer = setTimeout(() => handleTimeout(), duration);
    const animation = Animated.timing(progress, { toValue: 1, duration, easing: Easing.linear, useNativeDriver: true });
    animation.start();
    return () => {
      clearTimeout(timer);
      animation.stop();
      remainingMsRef.current = Math.max(duration - (performance.now() - startedAt), 0);
    };
  }, [isPlaying, progress]);

  return <Animated.View style={[styles.progressFill, { transform: [{ scaleX: progress }] }]} />;
};

/** One bar per story of the current account. */
const ProgressBars = ({ stories, currentStory, isPlaying, onComplete }) => {
  const { t } = useI18n();
  const currentIndex = stories.indexOf(currentStory);
  const label = t("feed.storyPosition", { position: currentIndex + 1, total: stories.length });

  return (
    <Row accessible role="progressbar" aria-label={label} gap={3}>
      {stories.map(({ id }, index) => (
        <View key={id} style={styles.progressTrack}>
          {index < currentIndex ? <View style={styles.progressFill} /> : null}
          {index === currentIndex ? <TimedFill isPlaying={isPlaying} onComplete={onComplete} /> : null}
        </View>
      ))}
    </Row>
  );
};

export default ProgressBars;
