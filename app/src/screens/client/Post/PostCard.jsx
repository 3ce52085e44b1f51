import { memo, useState } from "react";

import { Banner, Card, Column, Row, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import CaptionPreview from "./CaptionPreview";
import Carousel from "./Carousel";
import LookOffer from "./LookOffer";
import MenuButton from "./MenuButton";
import PostAuthor from "./PostAuthor";
import { styles } from "./styles";
import { usePostMenu } from "./useContentMenu";

/** With `isExpanded`, the caption is not truncated and the photos are not cropped. */
const PostCard = ({ post, isExpanded, onRemoved }) => {
  const { t } = useI18n();
  const menu = usePostMenu(post, onRemoved);
  const [photoIndex, setPhotoIndex] = useState(0);
  const caption = isExpanded ? <Text selectable>{post.caption}</Text> : <CaptionPreview post={post} />;

  return (
    <Card flush role="article">
      <Row style={styles.header}>
        <PostAuthor post={post} />
        <MenuButton menu={menu} />
      </Row>
      <Carousel
        post={post}
        photoIndex={photoIndex}
        onIndexChange={setPhotoIndex}
        contentFit={isExpanded ? "contain" : "cover"}
      />
      {post.caption || post.look || post.hidden ? (
        <Column style={styles.body}>
          {post.hidden ? <Banner tone="warning" icon="eye-off" message={t("posts.hiddenHint")} /> : null}
          {post.caption ? caption : null}
          <LookOffer post={post} photoIndex={photoIndex} />
        </Column>
      ) : null}
    </Card>
  );
};

export default memo(PostCard);
