import { transact } from "../db/transact.js";
import { removeFiles } from "./files.js";
import { deleteUnusedMedia, lockMediaToCheck, markMediaChecked } from "./queries.js";

const BATCH = 200;

// The rows go only once the files have, so a failure leaves them for the next sweep.
const checkBatch = async (context) => {
  const { db, now } = context;
  const ids = (await lockMediaToCheck(db, { now, most: BATCH })).map(({ id }) => id);
  if (ids.length === 0) return 0;
  for (const { id } of await deleteUnusedMedia(db, { ids })) await removeFiles(context, id);
  await markMediaChecked(db, { ids });
  return ids.length;
};

/** Removes the pictures that nothing refers to any more, and uploads that were never used. */
export const removeUnusedMedia = async (context) => {
  while ((await transact(context, checkBatch)) === BATCH);
};
