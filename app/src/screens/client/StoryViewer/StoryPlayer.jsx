import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { SafeAreaView } from "react-native-safe-area-context";

import { Photo } from "../../../components";
import { useNow } from "../../../hooks";
import { groupStories } from "../../../utils/stories";
import Unavailable from "../Post/Unavailable";
import StorySlide from "./StorySlide";
import { styles } from "./styles";
import { usePlaylist } from "./usePlaylist";

const StoryPlayer = ({ stories, businessId, storyId }) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const playlist = usePlaylist(groupStories(stories, useNow()), { businessId, storyId });
  const { hasStarted, story, nextStory } = playlist;
  const hasEnded = hasStarted && !story;

  useEffect(() => {
    if (hasEnded && isFocused) navigation.goBack();
  }, [hasEnded, isFocused, navigation]);

  if (!hasStarted) return <Unavailable kind="story" />;
  return (
    <SafeAreaView style={styles.screen}>
      {nextStory ? <Photo aria-hidden url={nextStory.mediaUrls[0]} style={styles.preloadedPhoto} /> : null}
      {story ? <StorySlide key={story.id} playlist={playlist} /> : null}
    </SafeAreaView>
  );
};

export default StoryPlayer;
