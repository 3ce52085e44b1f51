import { earlyEnd, partiesOf } from "@citrine/core/appointments";
import { toMs } from "@citrine/core/time";
import { useNavigation } from "@react-navigation/native";

import { useSetStatusMutation } from "../../../api/appointments";
import { useAction, useGateways, useI18n, useIsOnline, useNow, useOverlays, useUser } from "../../../hooks";
import { STATUS_LOOKS } from "../../../theme/looks";
import { joinSentences } from "../../../utils/joinSentences";
import { describeClientNotice } from "./describeClientNotice";

const buildCancelDialog = ({ t }, appointment) => {
  const kind = appointment.status === "pending" ? "declined" : "cancelled";
  return {
    title: t(`appointment.ask.${kind}.title`),
    message: joinSentences(describeClientNotice(t, appointment), t("appointment.isFinal")),
    yes: t(`appointment.ask.${kind}.yes`),
    no: t("appointment.keep"),
  };
};

const buildOutcomeDialog = ({ t, format }, appointment, status, now) => {
  const { start, end, timezone } = appointment;
  const freeFrom = earlyEnd(appointment, now);
  return {
    title: t(`appointment.ask.${status}.title`),
    message: joinSentences(now < toMs(start) && t("appointment.notStarted"), t("appointment.isFinal")),
    option: freeFrom && {
      title: t("appointment.freeRemaining"),
      detail: format.timeRange({ start: freeFrom, end }, timezone),
    },
    yes: t(`appointment.ask.${status}.yes`),
    no: t("appointment.notYet"),
  };
};

/** Gives the props of the button that sets a status. Final ones ask first, and an owner's "completed" leads to Cash. */
export const useStatusChange = (appointment) => {
  const i18n = useI18n();
  const navigation = useNavigation();
  const { confirm, toast } = useOverlays();
  const { haptics } = useGateways();
  const now = useNow();
  const isOnline = useIsOnline();
  const isOwner = partiesOf(useUser(), appointment).includes("owner");
  const [setStatus, { isLoading, originalArgs }] = useSetStatusMutation();

  const ask = (status) =>
    confirm({
      ...STATUS_LOOKS[status],
      ...(status === "cancelled"
        ? buildCancelDialog(i18n, appointment)
        : buildOutcomeDialog(i18n, appointment, status, now)),
    });

  const [change] = useAction(async (status) => {
    const answer = status === "confirmed" || (await ask(status));
    if (!answer) return;
    await setStatus({ appointmentId: appointment.id, status, freeRemaining: answer.withOption }).unwrap();
    haptics.success();
    if (status === "confirmed") toast(i18n.t("appointment.approved"));
    if (status === "completed" && isOwner) navigation.navigate("CashEntry", { appointmentId: appointment.id });
  });

  return (status) => ({
    busy: isLoading && originalArgs.status === status,
    disabled: !isOnline || isLoading,
    onPress: () => change(status),
  });
};
