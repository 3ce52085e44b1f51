import { offersAll } from "@citrine/core/appointments";
import { toIso } from "@citrine/core/time";

import { useRescheduleMutation } from "../../../../api/appointments";
import { useTeamQuery } from "../../../../api/team";
import { useAction, useGateways, useI18n, useIsOnline, useOverlays, useWorkplace } from "../../../../hooks";
import { joinSentences } from "../../../../utils/joinSentences";
import { describeClientNotice } from "../../Appointment/describeClientNotice";
import { describeClash } from "../placement/describeClash";

/** Returns the handler of a drop: it asks for confirmation, then moves `appointment` to `target`. */
export const useConfirmMove = () => {
  const i18n = useI18n();
  const { t, format } = i18n;
  const { confirm, toast } = useOverlays();
  const { haptics } = useGateways();
  const isOnline = useIsOnline();
  const [reschedule] = useRescheduleMutation();
  const { businessId, isOwner } = useWorkplace();
  const team = useTeamQuery(businessId, { skip: !isOwner }).data?.items ?? [];

  const refuseMove = (message) => {
    haptics.warning();
    toast(message, "danger");
  };

  const [confirmMove] = useAction(async (appointment, { member, start, end, clash, standing }) => {
    const { id: appointmentId, timezone } = appointment;
    if (!isOnline) return refuseMove(t("common.needsNetwork"));
    if (clash) return refuseMove(describeClash(i18n, clash));

    const serviceIds = appointment.lines.map(({ serviceId }) => serviceId);
    const lacksService = team.some((candidate) => candidate.id === member.id && !offersAll(candidate, serviceIds));
    const destination = t("agenda.confirmMove.message", {
      day: format.day(start, timezone),
      time: format.timeRange({ start, end }, timezone),
      member: member.name,
    });
    const warnings = joinSentences(
      lacksService && t("placement.notOfferedBy", { member: member.name }),
      standing === "off" && t("placement.outsideHours"),
    );
    const isConfirmed = await confirm({
      icon: "swap-horizontal",
      tone: standing === "off" || lacksService ? "warning" : "info",
      title: t("agenda.confirmMove.title"),
      message: [destination, warnings, describeClientNotice(t, appointment)].filter(Boolean).join("\n\n"),
      yes: t("agenda.confirmMove.yes"),
      no: t("agenda.confirmMove.no"),
    });
    if (!isConfirmed) return;

    await reschedule({ appointmentId, staffId: member.id, start: toIso(start) }).unwrap();
    haptics.success();
    toast(t("appointment.moved", { when: format.moment(start, timezone) }));
  });
  return confirmMove;
};
