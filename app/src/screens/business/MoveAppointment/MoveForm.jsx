import { lengthOf } from "@citrine/core/appointments";
import { move } from "@citrine/core/schemas/booking";

import { useRescheduleMutation } from "../../../api/appointments";
import { FormScreen } from "../../../components";
import { useI18n, useSchemaForm } from "../../../hooks";
import PlacementFields from "../Agenda/placement/PlacementFields";
import PlacementSubmit from "../Agenda/placement/PlacementSubmit";
import { useAfterPlacing } from "../Agenda/placement/useAfterPlacing";
import { usePlacement } from "../Agenda/placement/usePlacement";
import SummaryCard from "../Appointment/SummaryCard";

const MoveForm = ({ appointment, team }) => {
  const { t } = useI18n();
  const { id, businessId, timezone, staffId, start, lines } = appointment;
  const [reschedule] = useRescheduleMutation();
  const afterPlacing = useAfterPlacing("appointment.moved");
  const usual = lengthOf(appointment);
  const hasLeft = !team.some((member) => member.id === staffId);

  const form = useSchemaForm({
    schema: move,
    defaultValues: { staffId: hasLeft ? "" : staffId, start, durationMin: usual.durationMin },
    save: async (place) => afterPlacing(await reschedule({ appointmentId: id, ...place }).unwrap()),
  });
  const placement = usePlacement(form, { businessId, timezone, team, usual, movingId: id });

  return (
    <FormScreen
      form={form}
      title={t("appointment.move")}
      footer={<PlacementSubmit form={form} placement={placement} />}
    >
      <SummaryCard appointment={appointment} />
      <PlacementFields form={form} placement={placement} serviceIds={lines.map(({ serviceId }) => serviceId)} />
    </FormScreen>
  );
};

export default MoveForm;
