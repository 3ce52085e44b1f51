import { useNavigation } from "@react-navigation/native";

import { Text, Touchable } from "../../../components";
import { useI18n } from "../../../hooks";
import { colors } from "../../../theme";

const MAX_LINE_COUNT = 3;
const MAX_LENGTH = 180;

/** A short caption in full, or the start of a long one as a link to its post. */
const CaptionPreview = ({ post: { id: postId, caption }, onDark }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const textColor = onDark ? colors.inverse : undefined;
  const isShort = caption.length <= MAX_LENGTH && caption.split("\n").length <= MAX_LINE_COUNT;
  if (isShort) return <Text color={textColor}>{caption}</Text>;

  return (
    <Touchable onPress={() => navigation.navigate("Post", { postId })}>
      <Text color={textColor} lines={MAX_LINE_COUNT}>
        {caption}
      </Text>
      <Text variant="strong" color={textColor ?? colors.money}>
        {t("posts.readMore")}
      </Text>
    </Touchable>
  );
};

export default CaptionPreview;
