import { toIso } from "@citrine/core/time";
import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { useConfirmMove } from "./drag/useConfirmMove";

export const useOpenAppointment = () => {
  const navigation = useNavigation();
  return useCallback(({ id }) => navigation.navigate("Appointment", { appointmentId: id }), [navigation]);
};

/** The handlers of a `TimeGrid`, which are the same for a day and for a week. */
export const useGridActions = () => {
  const navigation = useNavigation();
  const onOpen = useOpenAppointment();
  const onDrop = useConfirmMove();
  const onPickTime = useCallback(
    ({ member }, start) => navigation.navigate("ManualBooking", { staffId: member.id, start: toIso(start) }),
    [navigation],
  );
  return { onOpen, onPickTime, onDrop };
};
