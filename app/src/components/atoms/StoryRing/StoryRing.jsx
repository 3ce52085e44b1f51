import { View } from "react-native";

import { gradients } from "../../../theme";
import Avatar from "../Avatar/Avatar";
import Gradient from "../Gradient/Gradient";
import { RING_INSET, styles } from "./styles";

/** An avatar inside a ring, which is thick and coloured while `hasUnseen`. `size` is the outer diameter. */
const StoryRing = ({ name, url, size, hasUnseen }) => {
  const circle = { borderRadius: size / 2 };
  return (
    <Gradient
      vertical
      colors={hasUnseen ? gradients.unseenStory : gradients.seenStory}
      style={[styles.ring, circle, { width: size, height: size }]}
    >
      <View style={[hasUnseen ? styles.narrowGap : styles.wideGap, circle]}>
        <Avatar name={name} url={url} size={size - 2 * RING_INSET} />
      </View>
    </Gradient>
  );
};

export default StoryRing;
