import { ActivityIndicator } from "react-native";

import { ListRow } from "../../../components";
import { useI18n, useIsOnline } from "../../../hooks";
import { colors } from "../../../theme";

/** A row that sends a request when pressed. Offline, it is disabled and says why. */
const RequestRow = ({ busy, detail, ...row }) => {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  return (
    <ListRow
      aria-busy={busy}
      chevron={false}
      disabled={busy || !isOnline}
      detail={isOnline ? detail : t("common.needsNetwork")}
      trailing={busy ? <ActivityIndicator aria-hidden color={colors.primary} /> : null}
      {...row}
    />
  );
};

export default RequestRow;
