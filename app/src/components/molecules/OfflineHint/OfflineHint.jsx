import { useIsOnline } from "../../../hooks";
import Text from "../../atoms/Text/Text";

/** Shows `message` while the app is offline, to explain why the controls below it are disabled. */
const OfflineHint = ({ message }) => {
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Text variant="small" centered>
      {message}
    </Text>
  );
};

export default OfflineHint;
