import { useI18n, useIsOnline } from "../../../hooks";
import { space } from "../../../theme";
import Button from "../../atoms/Button/Button";
import Column from "../../atoms/Column/Column";
import OfflineHint from "../OfflineHint/OfflineHint";

/** The button of anything that writes to the server. Offline, it is disabled and says why. */
const SaveButton = ({ disabled, ...props }) => {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  return (
    <Column gap={space.tight}>
      <OfflineHint message={t("common.needsNetwork")} />
      <Button disabled={disabled || !isOnline} {...props} />
    </Column>
  );
};

export default SaveButton;
