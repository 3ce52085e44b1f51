import { IconButton } from "../../../components";
import { useBusinessLink, useI18n } from "../../../hooks";

const ShareButton = ({ businessId, name }) => {
  const { t } = useI18n();
  const { shareLink } = useBusinessLink({ businessId, name });
  return <IconButton onDark icon="share-outline" label={t("share.link")} onPress={shareLink} />;
};

export default ShareButton;
