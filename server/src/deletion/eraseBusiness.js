import { lockBusiness } from "../businesses/queries.js";
import { fold } from "../db/fold.js";
import { storeNotices } from "../notices/notify.js";
import { appointmentChanged, buildWaitlistChangedEvent, teamChanged } from "../realtime/events.js";
import * as queries from "./businessQueries.js";
import { anonymiseMembers, deleteRepliesContaining, lockAllMembers } from "./teamQueries.js";

// Shorter words are initials and particles, such as "de".
const extractWords = (text) => fold(text).match(/\w{3,}/g) ?? [];

/** Returns `businessName`, or "" if it contains a part of the owner's name, as "Lucía's Nails" does. */
const redactBusinessName = (businessName, ownerNames) => {
  const ownerWords = ownerNames.flatMap(({ name }) => extractWords(name));
  const namesOwner = extractWords(businessName).some((word) => ownerWords.some((part) => word.startsWith(part)));
  return namesOwner ? "" : businessName;
};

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

/** Reduces a business to a stub that holds the appointments that clients can read in their own accounts. */
export const eraseBusiness = async (context, businessId, ownerId) => {
  const { db, now, publish } = context;
  // A booking locks its member and a follow locks the business: each commits before this or finds the business erased.
  const members = await lockAllMembers(db, { businessId });
  const business = await lockBusiness(db, { businessId });
  const stubName = redactBusinessName(business.name, await queries.findOwnerNames(db, { businessId, ownerId }));
  const teamUserIds = members.map(({ userId }) => userId);

  // First, or each change below would queue a waitlist check.
  const waitlistEntries = await queries.deleteWaitlistEntries(db, { businessId });
  waitlistEntries.forEach(({ userId }) => publish(buildWaitlistChangedEvent(userId)));

  await queries.deleteBusinessRows(db, { businessId });
  await queries.deleteTeamNotices(db, { businessId, teamUserIds });
  await queries.deleteAppointmentsWithoutAccount(db, { businessId, ownerId });
  await queries.clearAppointmentDetails(db, { businessId });
  await queries.deleteUnreferencedClientRecords(db, { businessId });
  await queries.anonymiseClientRecords(db, { businessId });
  await queries.deleteServices(db, { businessId });
  await anonymiseMembers(db, { staffIds: members.map(({ id }) => id), now });
  await queries.reduceBusinessToStub(db, { businessId, name: stubName, now });
  await deleteRepliesContaining(db, { ids: [businessId] });

  await cancelAppointments(context, businessId);
  publish(teamChanged(teamUserIds, businessId));
};
