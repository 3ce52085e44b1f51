import { bookingNote } from "@citrine/core/schemas/booking";
import { useNavigation } from "@react-navigation/native";

import { useBookMutation } from "../../../api/appointments";
import { useCreate, useGateways, useI18n, useOverlays, useSchemaForm } from "../../../hooks";

const TIME_IS_GONE = ["slot_taken", "slot_unavailable"];

/** The note's form. Submitting it books `request`, or calls `onTimeGone(error)` and keeps the note. */
export const useBookingForm = ({ request, onTimeGone, onLookUnavailable }) => {
  const navigation = useNavigation();
  const { haptics } = useGateways();
  const { toast } = useOverlays();
  const { t } = useI18n();
  const book = useCreate(useBookMutation());

  return useSchemaForm({
    schema: bookingNote,
    defaultValues: { note: "" },
    save: async ({ note }) => {
      try {
        const { id, status } = await book({ ...request, note });
        haptics.success();
        toast(t(status === "pending" ? "book.requested" : "book.booked"));
        navigation.replace("BookingDetail", { appointmentId: id });
      } catch (error) {
        if (error.code === "look_unavailable") onLookUnavailable();
        if (!TIME_IS_GONE.includes(error.code)) throw error;
        onTimeGone(error);
      }
    },
  });
};
