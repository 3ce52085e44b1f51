import { LIMITS } from "@citrine/core/limits";

import { useHandOverMutation } from "../../../api/team";
import { SaveButton } from "../../../components";
import { useAction, useI18n, useOverlays, useWorkplace } from "../../../hooks";

const ShareOutButton = ({ bookings }) => {
  const { t } = useI18n();
  const { confirm, toast } = useOverlays();
  const { businessId } = useWorkplace();
  const [handOver, { isLoading }] = useHandOverMutation();

  const [shareOut] = useAction(async () => {
    const confirmed = await confirm({
      icon: "people-outline",
      title: t("affected.shareOut.title"),
      message: t("affected.shareOut.message"),
      yes: t("affected.shareOut.yes"),
      no: t("affected.shareOut.no"),
    });
    if (!confirmed) return;
    const appointmentIds = bookings.slice(0, LIMITS.largestPage).map(({ id }) => id);
    const { items } = await handOver({ businessId, appointmentIds }).unwrap();
    toast(t("affected.shareOut.done", { count: items.length }));
  });

  return <SaveButton icon="people-outline" title={t("affected.shareOut.action")} busy={isLoading} onPress={shareOut} />;
};

export default ShareOutButton;
