import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useMarkStorySeenMutation } from "../../../api/posts";
import { Banner, Column, IconButton, Row } from "../../../components";
import { useI18n } from "../../../hooks";
import { space } from "../../../theme";
import CaptionPreview from "../Post/CaptionPreview";
import LookOffer from "../Post/LookOffer";
import MenuButton from "../Post/MenuButton";
import PostAuthor from "../Post/PostAuthor";
import { usePostMenu } from "../Post/useContentMenu";
import ProgressBars from "./ProgressBars";
import StoryPhoto from "./StoryPhoto";
import { styles } from "./styles";
import { useIsAppActive } from "./useIsAppActive";
import { useIsScreenReaderEnabled } from "./useIsScreenReaderEnabled";

/**
 * The current story of `playlist`. Its timer runs only while the photo is loaded and nothing covers it, and never with
 * a screen reader (WCAG 2.2.1).
 */
const StorySlide = ({ playlist }) => {
  const { story } = playlist;
  const { t } = useI18n();
  const navigation = useNavigation();
  const menu = usePostMenu(story);
  const [markStorySeen] = useMarkStorySeenMutation();
  const [photoStatus, setPhotoStatus] = useState("loading");
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isLoaded = photoStatus === "loaded";

  useEffect(() => {
    if (isLoaded && !story.seen) markStorySeen(story.id);
  }, [isLoaded, markStorySeen, story.id, story.seen]);

  return (
    <Column gap={0} style={styles.slide}>
      <Column style={styles.panel}>
        <ProgressBars
          stories={playlist.accountStories}
          currentStory={story}
          isPlaying={isLoaded && isFocused && isAppActive && !menu.isOpen && !isScreenReaderEnabled}
          onComplete={playlist.showNext}
        />
        <Row gap={space.tight}>
          <PostAuthor post={story} onDark />
          <MenuButton onDark menu={menu} />
          <IconButton onDark icon="close" label={t("common.close")} onPress={navigation.goBack} />
        </Row>
      </Column>
      <StoryPhoto
        playlist={playlist}
        status={photoStatus}
        onStatusChange={setPhotoStatus}
        onLongPress={menu.hasOptions ? menu.openMenu : undefined}
      />
      <Column style={styles.panel}>
        {story.hidden ? <Banner tone="warning" icon="eye-off" message={t("posts.hiddenHint")} /> : null}
        {story.caption ? <CaptionPreview post={story} onDark /> : null}
        <LookOffer post={story} />
      </Column>
    </Column>
  );
};

export default StorySlide;
