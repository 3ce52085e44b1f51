import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useI18n, useOverlays } from "../hooks";
import { leavingExplained, selectLeftTeam } from "../store/leftTeam";

/** Says why a work side has gone. */
export const useLeftTeamNotice = () => {
  const { t } = useI18n();
  const { confirm } = useOverlays();
  const dispatch = useDispatch();
  const business = useSelector(selectLeftTeam)?.name;

  useEffect(() => {
    if (!business) return;
    dispatch(leavingExplained());
    confirm({
      icon: "people-outline",
      title: t("invites.left", { business }),
      message: t("invites.leftHint"),
      yes: t("common.continue"),
    });
  }, [business, confirm, dispatch, t]);
};
