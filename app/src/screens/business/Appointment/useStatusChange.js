import { earlyEnd, partiesOf } from "@citrine/core/appointments";
import { toMs } from "@citrine/core/time";
import { useNavigation } from "@react-navigation/native";

import { useSetStatusMutation } from "../../../api/appointments";
import { useAction, useGateways, useI18n, useIsOnline, useNow, useOverlays, useUser } from "../../../hooks";
import { STATUS_LOOKS } from "../../../theme/looks";

const sentences = (...parts) => parts.filter(Boolean).join(" ");

const cancelQuestion = ({ t }, { status, clientId, clientName }) => {
  const kind = status === "pending" ? "declined" : "cancelled";
  const news = clientName && t(clientId ? "appointment.willBeTold" : "appointment.wontBeTold", { name: clientName });
  return {
    title: t(`appointment.ask.${kind}.title`),
    message: sentences(news, t("appointment.isFinal")),
    yes: t(`appointment.ask.${kind}.yes`),
    no: t("appointment.keep"),
  };
};

const endQuestion = ({ t, format }, appointment, status, now) => {
  const { start, end, timezone } = appointment;
  const freeFrom = earlyEnd(appointment, now);
  return {
    title: t(`appointment.ask.${status}.title`),
    message: sentences(now < toMs(start) && t("appointment.notStarted"), t("appointment.isFinal")),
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
      ...(status === "cancelled" ? cancelQuestion(i18n, appointment) : endQuestion(i18n, appointment, status, now)),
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
