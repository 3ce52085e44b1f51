import { normaliseEmail } from "@citrine/core/contact";

import { withCommandDatabase } from "../../db/commandDatabase.js";
import { deactivateModerator, findModerators, upsertModerator } from "./queries.js";

const USAGE = "Usage: npm run moderators -- list | add <email> | remove <email>";

const listModerators = async (db) =>
  (await findModerators(db)).map(({ email }) => email).join("\n") || "No moderators.";

const addModerator = async (db, email) => {
  await upsertModerator(db, { email });
  return `${email} can now sign in at /admin.`;
};

const removeModerator = async (db, email) => {
  if (!(await deactivateModerator(db, { email }))) throw new Error(`${email} is not a moderator.`);
  return `${email} is no longer a moderator, and is signed out.`;
};

const runCommand = async ([action, ...operands]) => {
  if (action === "list" && operands.length === 0) return withCommandDatabase(listModerators);
  if (!["add", "remove"].includes(action) || operands.length !== 1) throw new Error(USAGE);

  const email = normaliseEmail(operands[0]);
  if (!email) throw new Error(`"${operands[0]}" is not a valid e-mail address.`);
  const updateModerator = action === "add" ? addModerator : removeModerator;
  return withCommandDatabase((db) => updateModerator(db, email));
};

runCommand(process.argv.slice(2)).then(console.log, (error) => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
