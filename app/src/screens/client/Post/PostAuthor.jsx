import { useNavigation } from "@react-navigation/native";

import { Avatar, Column, Text, Touchable } from "../../../components";
import { useTimeAgo } from "../../../hooks";
import { colors } from "../../../theme";
import { styles } from "./styles";

/** The author and age of a post, as a link to the author's profile. */
const PostAuthor = ({ post, onDark }) => {
  const navigation = useNavigation();
  const timeAgo = useTimeAgo(post.createdAt);
  const { author, authorBusinessId: businessId } = post;
  const textColor = onDark ? colors.inverse : undefined;

  return (
    <Touchable style={styles.author} onPress={() => navigation.navigate("BusinessProfile", { businessId })}>
      <Avatar name={author.name} url={author.pictureUrl} size={38} />
      <Column fill gap={0}>
        <Text variant="heading" color={textColor} lines={1}>
          {author.name}
        </Text>
        <Text variant="small" color={textColor} lines={1}>
          {timeAgo}
        </Text>
      </Column>
    </Touchable>
  );
};

export default PostAuthor;
