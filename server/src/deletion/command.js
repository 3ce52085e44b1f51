import { codeRequest } from "@citrine/core/schemas/accounts";

import { withCommandDatabase } from "../db/commandDatabase.js";
import { enqueue } from "../jobs/enqueue.js";
import { findUserByIdentifier } from "./userQueries.js";

const USAGE = "Usage: npm run delete-account -- <e-mail, or phone with its country code>";

const enqueueDeletion = async (db, identifier) => {
  const user = await findUserByIdentifier(db, { identifier });
  if (!user) throw new Error(`No account uses ${identifier}.`);
  // A server runs it, since only a server can close the sockets and remove the media files.
  await enqueue({ db }, "deleteAccount", { userId: user.id });
  return `Deletion of ${identifier} is queued. A running server starts it at once.`;
};

const runCommand = async (args) => {
  const { data } = codeRequest.safeParse({ identifier: args[0] });
  if (!data || args.length !== 1) throw new Error(USAGE);
  return withCommandDatabase((db) => enqueueDeletion(db, data.identifier));
};

runCommand(process.argv.slice(2)).then(console.log, (error) => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
