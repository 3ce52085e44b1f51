import { scrubReportsByUser, scrubReportsOnOwner } from "./queries.js";

/**
 * Removes the personal data of `userId` from all reports. Account deletion calls it once, in its transaction, while
 * `businesses.owner_id` still holds `userId`. Reports that the user filed lose their reporter and text. Reports on the
 * user's businesses lose their text, snapshot and photos, which the media sweep then removes from the disk.
 */
export const scrubReports = async ({ db }, userId) => {
  await scrubReportsByUser(db, { userId });
  await scrubReportsOnOwner(db, { userId });
};
