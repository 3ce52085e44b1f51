import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../../hooks";
import { colors } from "../../../theme";
import Icon from "../../atoms/Icon/Icon";
import Photo from "../../atoms/Photo/Photo";
import Pill from "../../atoms/Pill/Pill";
import Touchable from "../../atoms/Touchable/Touchable";
import { styles } from "./styles";

/** A square thumbnail that opens the post. */
const PostTile = ({ post }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Touchable
      label={post.caption ? t("posts.openCaptioned", { caption: post.caption }) : t("posts.open")}
      onPress={() => navigation.navigate("Post", { postId: post.id })}
      style={styles.tile}
    >
      <Photo url={post.mediaUrls[0]} thumbnail style={StyleSheet.absoluteFill} />
      {post.mediaUrls.length > 1 ? (
        <View style={styles.carouselBadge}>
          <Icon name="copy" size={13} color={colors.inverse} />
        </View>
      ) : null}
      {post.hidden ? <Pill tone="danger" icon="eye-off" title={t("posts.hidden")} /> : null}
    </Touchable>
  );
};

export default memo(PostTile);
