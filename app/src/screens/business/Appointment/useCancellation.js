import { hasFollowingVisits } from "@citrine/core/series";

import { useCancelWithFollowingMutation } from "../../../api/series";
import { useAction, useGateways, useI18n, useOverlays } from "../../../hooks";
import { STATUS_LOOKS } from "../../../theme/looks";
import { joinSentences } from "../../../utils/joinSentences";
import { describeClientNotice } from "./describeClientNotice";
import { useStatusChange } from "./useStatusChange";

/** Returns the props of the cancel row. For a visit that others follow, it first asks which ones to cancel. */
export const useCancellation = (appointment) => {
  const { t } = useI18n();
  const { choose, confirm, toast } = useOverlays();
  const { haptics } = useGateways();
  const { disabled, onPress: cancelVisit } = useStatusChange(appointment)("cancelled");
  const [cancelWithFollowing, { isLoading }] = useCancelWithFollowingMutation();

  const cancelRemainingVisits = async (visitCount) => {
    const isConfirmed = await confirm({
      ...STATUS_LOOKS.cancelled,
      title: t("series.confirmCancel", { visitCount }),
      message: joinSentences(describeClientNotice(t, appointment), t("appointment.isFinal")),
      yes: t("appointment.ask.cancelled.yes"),
      no: t("series.keepAll"),
    });
    if (!isConfirmed) return;
    const { items } = await cancelWithFollowing(appointment.id).unwrap();
    haptics.success();
    toast(t("series.cancelled", { count: items.length }));
  };

  const [chooseScope] = useAction(async () => {
    const visitCount = appointment.series.followingCount + 1;
    const scope = await choose({
      title: t("series.cancelWhich"),
      options: [
        { value: "one", icon: "ban", tone: "danger", title: t("series.cancelOne") },
        {
          value: "following",
          icon: "repeat",
          tone: "danger",
          title: t("series.cancelFollowing"),
          detail: t("series.visitCount", { count: visitCount }),
        },
      ],
    });
    if (scope === "one") await cancelVisit();
    if (scope === "following") await cancelRemainingVisits(visitCount);
  });

  return { disabled: disabled || isLoading, onPress: hasFollowingVisits(appointment) ? chooseScope : cancelVisit };
};
