import { Image } from "expo-image";
import { useMemo } from "react";
import { useSelector } from "react-redux";

import { useGateways } from "../../../hooks";
import { selectToken } from "../../../store/session";
import { styles } from "./styles";

const MEDIA_PATH = /^https?:.*(\/media\/[^/]+)$/;

/** One of the server's pictures, fetched as the signed-in user, or a file on the phone. Give it a size. */
const Photo = ({ url, thumbnail, label = "", style, ...props }) => {
  const { apiUrl } = useGateways().config;
  const token = useSelector(selectToken);
  // expo-image fetches again whenever `source` is a new object.
  const source = useMemo(() => {
    const path = MEDIA_PATH.exec(url)?.[1];
    if (!path) return { uri: url };
    // Built on our own address, so that the token goes nowhere else.
    return { uri: `${apiUrl}${path}${thumbnail ? "?size=thumb" : ""}`, headers: { Authorization: `Bearer ${token}` } };
  }, [apiUrl, thumbnail, token, url]);

  return (
    <Image
      source={source}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      recyclingKey={url}
      style={[styles.photo, style]}
      {...props}
    />
  );
};

export default Photo;
