import { countUpcomingBookings, findWorkplaceImpacts } from "./userQueries.js";

/** The counts that the confirmation screen shows before `deleteAccount`. */
export const previewDeletion = async ({ db, now, user }) => {
  const scope = { userId: user.id, now };
  const [bookings, workplaces] = await Promise.all([countUpcomingBookings(db, scope), findWorkplaceImpacts(db, scope)]);
  return { upcomingCount: bookings.count, workplaces };
};
