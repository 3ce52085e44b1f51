import { getInitials } from "@citrine/core/format";
import { useState } from "react";
import { View } from "react-native";

import { useIsOnline } from "../../../hooks";
import { colors, radii } from "../../../theme";
import Gradient from "../Gradient/Gradient";
import Icon from "../Icon/Icon";
import Photo from "../Photo/Photo";
import Text from "../Text/Text";
import { styles } from "./styles";

/** The picture at `url`, or initials if there is none or it fails to load. It is decoration: put the name beside it. */
const Avatar = ({ name, url, size = 44, square }) => {
  const [failedLoadKey, setFailedLoadKey] = useState();
  // A picture that failed is loaded again when the connection returns.
  const loadKey = `${url} ${useIsOnline()}`;
  const initials = getInitials(name ?? "");
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, borderRadius: square ? radii.tile : size / 2 }]}
    >
      {url && loadKey !== failedLoadKey ? (
        <Photo url={url} thumbnail style={styles.face} onError={() => setFailedLoadKey(loadKey)} />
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
