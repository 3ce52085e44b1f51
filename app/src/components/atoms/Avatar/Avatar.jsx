import { View } from "react-native";

import { colors, radii } from "../../../theme";
import Gradient from "../Gradient/Gradient";
import Icon from "../Icon/Icon";
import Photo from "../Photo/Photo";
import Text from "../Text/Text";
import { styles } from "./styles";

const initialsOf = (name) =>
  name
    .split(" ")
    .map((word) => /[\p{L}\p{N}]/u.exec(word)?.[0])
    .filter(Boolean)
    .filter((_letter, index, letters) => index === 0 || index === letters.length - 1)
    .join("")
    .toUpperCase();

/** A picture, or else initials. It is decoration: put the name beside it. */
const Avatar = ({ name, url, size = 44, square }) => {
  const initials = initialsOf(name ?? "");
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, borderRadius: square ? radii.tile : size / 2 }]}
    >
      {url ? (
        <Photo url={url} thumbnail style={styles.face} />
      ) : (
        <Gradient style={styles.face}>
          {initials ? (
            <Text variant="heading" color={colors.inverse} allowFontScaling={false} style={{ fontSize: size * 0.36 }}>
              {initials}
            </Text>
          ) : (
            <Icon name={square ? "storefront" : "person"} size={size * 0.45} color={colors.inverse} />
          )}
        </Gradient>
      )}
    </View>
  );
};

export default Avatar;
