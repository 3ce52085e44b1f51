import { canTransition, partiesOf, partyMaySet } from "@citrine/core/appointments";

import { Banner, Loaded, LookCard, Screen, VisitLines } from "../../../components";
import { useCachedAppointment, useI18n, useUser } from "../../../hooks";
import BookingDetail from "../../client/BookingDetail";
import ChangesSection from "./ChangesSection";
import ClientSection from "./ClientSection";
import OutcomeButtons from "./OutcomeButtons";
import PaymentBanner from "./PaymentBanner";
import RequestButtons from "./RequestButtons";
import WhenCard from "./WhenCard";

const nextStepFor = (parties, appointment) => {
  const maySet = (status) =>
    parties.some((party) => partyMaySet(party, status) && canTransition(appointment.status, status));
  if (maySet("confirmed")) return <RequestButtons appointment={appointment} />;
  return maySet("completed") ? <OutcomeButtons appointment={appointment} /> : null;
};

/** A notice can open this from any side of the app, so rights come from the appointment, not the workplace on show. */
const Appointment = ({ route }) => {
  const { t } = useI18n();
  const user = useUser();
  const query = useCachedAppointment(route.params.appointmentId);
  // Once it is given to a colleague, what was cached is no longer this member's to act on.
  const appointment = query.error?.code === "not_found" ? undefined : query.currentData;
  const parties = appointment ? partiesOf(user, appointment) : [];
  const isOwner = parties.includes("owner");
  const workplace = user.workplaces.find(({ businessId }) => businessId === appointment?.businessId);

  if (parties[0] === "client") return <BookingDetail route={route} />;
  return (
    <Screen narrow title={t("appointment.title")} subtitle={workplace?.name} footer={nextStepFor(parties, appointment)}>
      <Loaded query={query}>
        {() => (
          <>
            {appointment.status === "pending" ? (
              <Banner tone="warning" message={t(isOwner ? "appointment.lapses" : "appointment.waitsForOwner")} />
            ) : null}
            <WhenCard appointment={appointment} />
            {isOwner ? <PaymentBanner appointment={appointment} /> : null}
            <ClientSection appointment={appointment} isOwner={isOwner} />
            {appointment.lookPhotoUrl ? <LookCard url={appointment.lookPhotoUrl} isForTeam /> : null}
            <VisitLines {...appointment} />
            {isOwner ? <ChangesSection appointment={appointment} /> : null}
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default Appointment;
