import { useDispatch } from "react-redux";

import { IconButton } from "../../../components";
import { useI18n, useOverlays } from "../../../hooks";
import { draftRemoved } from "../../../store/drafts";

const DiscardDraftButton = ({ draftId }) => {
  const { t } = useI18n();
  const { confirm } = useOverlays();
  const dispatch = useDispatch();

  const confirmDiscard = async () => {
    const isConfirmed = await confirm({
      tone: "danger",
      icon: "trash-outline",
      title: t("showcase.draft.discard.title"),
      message: t("showcase.draft.discard.message"),
      yes: t("common.discard.yes"),
      no: t("showcase.draft.discard.no"),
    });
    if (isConfirmed) dispatch(draftRemoved(draftId));
  };

  return <IconButton icon="trash-outline" label={t("showcase.draft.discard.action")} onPress={confirmDiscard} />;
};

export default DiscardDraftButton;
