import { useDispatch } from "react-redux";

import { publishDraft } from "../../../api/publishing";
import { useGateways, useI18n, useOverlays, useReportError } from "../../../hooks";

/** Returns `startPublishing(draftId, kind)`. The upload outlives the screen, so its outcome is shown in a toast. */
export const usePublishDraft = () => {
  const { t } = useI18n();
  const { toast } = useOverlays();
  const { haptics } = useGateways();
  const dispatch = useDispatch();
  const reportError = useReportError();

  return (draftId, kind) => {
    dispatch(publishDraft(draftId)).then(
      () => {
        haptics.success();
        toast(t(`composer.${kind}.published`));
      },
      (error) => {
        reportError(error);
        toast(t("composer.failed"), "danger");
      },
    );
  };
};
