import { useNavigation } from "@react-navigation/native";

import { useHandOverMutation, useKeepAsBookedMutation } from "../../../api/team";
import { useAction, useCall, useGateways, useI18n, useOverlays } from "../../../hooks";
import { useStatusChange } from "../Appointment/useStatusChange";

/** What the owner can do about a booking that has nobody to do it. */
export const useRemedies = (booking) => {
  const { id: appointmentId, businessId, clientPhone, reason } = booking;
  const { t, wordClient } = useI18n();
  const navigation = useNavigation();
  const { haptics } = useGateways();
  const { choose, toast } = useOverlays();
  const call = useCall();
  const statusButton = useStatusChange(booking);
  const [handOver] = useHandOverMutation();
  const [keepAsBooked] = useKeepAsBookedMutation();

  const [handTo, busy] = useAction(async ({ id: staffId, name }) => {
    await handOver({ businessId, appointmentIds: [appointmentId], staffId }).unwrap();
    haptics.success();
    toast(t("affected.handed", { name }));
  });

  const others = {
    move: () => navigation.navigate("MoveAppointment", { appointmentId }),
    call: () => call(clientPhone),
    open: () => navigation.navigate("Appointment", { appointmentId }),
    keep: () => keepAsBooked({ businessId, appointmentId }).unwrap(),
    cancel: statusButton("cancelled").onPress,
  };

  const [chooseOther] = useAction(async () => {
    const remedy = await choose({
      title: wordClient(booking),
      options: [
        { value: "move", icon: "calendar-outline", title: t("appointment.move") },
        clientPhone && { value: "call", icon: "call-outline", title: t("affected.call") },
        { value: "open", icon: "reader-outline", title: t("affected.open") },
        reason !== "member_removed" && { value: "keep", icon: "checkmark-outline", title: t("affected.keep") },
        { value: "cancel", icon: "ban-outline", tone: "danger", title: t("affected.cancel") },
      ],
    });
    if (remedy) await others[remedy]();
  });

  return { handTo, move: others.move, chooseOther, busy };
};
