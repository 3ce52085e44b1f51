import { lockBusiness } from "../businesses/queries.js";
import { storeNotices } from "../notices/notify.js";
import { appointmentChanged, teamChanged, waitlistChanged } from "../realtime/events.js";
import * as queries from "./businessQueries.js";
import { anonymiseMembers, deleteRepliesContaining, lockAllMembers } from "./teamQueries.js";

const buildNotice = ({ id, clientId, businessId, staffId, start }) => ({
  kind: "business_closed",
  userId: clientId,
  businessId,
  appointmentId: id,
  staffId,
  facts: { start },
});

// Bypasses `changeAppointment`, which would also notify the released team, one appointment at a time.
const cancelAppointments = async (context, businessId) => {
  const { db, now, publish } = context;
  const cancelled = await queries.cancelUpcomingAppointments(db, { businessId, now });
  cancelled.forEach((appointment) => publish(appointmentChanged([appointment.clientId], appointment)));
  await storeNotices(context, cancelled.map(buildNotice));
};

/** Reduces a business to a stub: its name, and the appointments that clients can read in their own accounts. */
export const eraseBusiness = async (context, businessId, ownerId) => {
  const { db, now, publish } = context;
  // A booking locks its member and a follow locks the business: each commits before this or finds the business erased.
  const members = await lockAllMembers(db, { businessId });
  await lockBusiness(db, { businessId });
  const teamUserIds = members.map(({ userId }) => userId);

  // First, or each change below would queue a waitlist check.
  const waitlistEntries = await queries.deleteWaitlistEntries(db, { businessId });
  waitlistEntries.forEach(({ userId }) => publish(waitlistChanged(userId)));

  await queries.deleteBusinessRows(db, { businessId });
  await queries.deleteTeamNotices(db, { businessId, teamUserIds });
  await queries.deleteAppointmentsWithoutAccount(db, { businessId, ownerId });
  await queries.clearAppointmentDetails(db, { businessId });
  await queries.deleteUnreferencedClientRecords(db, { businessId });
  await queries.anonymiseClientRecords(db, { businessId });
  await queries.deleteServices(db, { businessId });
  await anonymiseMembers(db, { staffIds: members.map(({ id }) => id), now });
  await queries.reduceBusinessToStub(db, { businessId, now });
  await deleteRepliesContaining(db, { ids: [businessId] });

  await cancelAppointments(context, businessId);
  publish(teamChanged(teamUserIds, businessId));
};
