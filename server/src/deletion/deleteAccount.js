import { keyedHash } from "../accounts/keyedHash.js";
import { lockContact } from "../accounts/queries.js";
import { revokeSessions } from "../accounts/sessions.js";
import { transact } from "../db/transact.js";
import { endFollow } from "../following/follow.js";
import { removeUnusedMedia } from "../media/removeUnusedMedia.js";
import { scrubReports } from "../moderation/scrubReports.js";
import { anonymiseClient } from "./anonymiseClient.js";
import { anonymiseMember } from "./anonymiseMember.js";
import { eraseBusiness } from "./eraseBusiness.js";
import * as queries from "./userQueries.js";

const eraseUser = async (context, userId) => {
  const { db, now } = context;

  // Every write holds its session row (see `transact`), so this waits for those in flight and blocks later ones.
  await queries.lockSessions(db, { userId });
  const contact = await lockContact(db, { userId });
  if (!contact) return;
  await revokeSessions(context, { userId });

  for (const { id } of await queries.findOwnedBusinesses(db, { userId })) await eraseBusiness(context, id, userId);
  await anonymiseMember(context, userId);
  await anonymiseClient(context, userId);
  for (const { businessId } of await queries.findFollows(db, { userId })) await endFollow(context, businessId, userId);

  await scrubReports(context, userId);
  await queries.deleteUserRows(db, { userId });
  await queries.anonymiseRateLimitRows(db, {
    userHash: keyedHash(context, userId),
    identifierHashes: [contact.email, contact.phone].map((identifier) => keyedHash(context, identifier)),
  });
  await queries.anonymiseUser(db, { userId, now });
  await queries.releaseMedia(db, { userId });
};

/** Deletes `userId`, unless already deleted, then removes their media files. Call it outside a transaction. */
export const deleteAccount = async (callerContext, { userId }) => {
  // Without `user`, the transaction takes no shared lock on its own session, on which two deletions would deadlock.
  const context = { ...callerContext, user: null };
  await transact(context, (transaction) => eraseUser(transaction, userId));
  await removeUnusedMedia(context).catch((error) => {
    context.log.error({ err: error }, "media removal after account deletion failed; the sweep will retry");
  });
};
