import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useI18n, useOverlays } from "../../../hooks";
import { deletionNoticeShown, selectIsDeletionNoticeDue } from "../../../store/accountDeletion";

/** Confirms a deletion here, because signing out unmounts the screen that requested it. */
export const useDeletionNotice = () => {
  const { t } = useI18n();
  const { confirm } = useOverlays();
  const dispatch = useDispatch();
  const isDue = useSelector(selectIsDeletionNoticeDue);

  useEffect(() => {
    if (!isDue) return;
    dispatch(deletionNoticeShown());
    confirm({
      tone: "success",
      icon: "checkmark-circle-outline",
      title: t("deleteAccount.done"),
      message: t("deleteAccount.doneHint"),
      yes: t("common.close"),
    });
  }, [isDue, confirm, dispatch, t]);
};
