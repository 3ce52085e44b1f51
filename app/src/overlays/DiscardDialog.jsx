import { Dialog } from "../components";
import { useI18n } from "../hooks";

const DiscardDialog = ({ onAnswer }) => {
  const { t } = useI18n();
  return (
    <Dialog
      tone="danger"
      icon="create-outline"
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      yes={t("common.discard.yes")}
      no={t("common.discard.no")}
      onAnswer={onAnswer}
    />
  );
};

export default DiscardDialog;
