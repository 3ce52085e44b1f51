import { hash } from "node:crypto";

import { DAY, later } from "@citrine/core/time";

import { many, one } from "../db/statement.js";
import { transact } from "../db/transact.js";
import { invalid, Problem } from "./problem.js";

const LONGEST_KEY = 200;
const KEPT_DAYS = 30;

const saveReply = many(`
  INSERT INTO saved_replies (user_id, route, key, request_hash, reply, created_at)
  VALUES ($userId, $route, $key, $requestHash, $reply, $now)`);

const findReply = one(`
  SELECT request_hash, reply FROM saved_replies WHERE user_id = $userId AND route = $route AND key = $key`);

const deleteRepliesBefore = many(`DELETE FROM saved_replies WHERE created_at < $oldest`);

/**
 * Runs a create in a transaction that also saves its reply. A repeat cannot commit, at the latest because its key is
 * taken, and gets the saved reply instead. So a first try pays for no look-up. Without a `key` nothing is saved.
 */
export const createOnce = async (context, { route, key, input }, work) => {
  if (!key) return transact(context, work);
  if (key.length > LONGEST_KEY) throw invalid({ "Idempotency-Key": `too_long:${LONGEST_KEY}` });
  const requestHash = hash("sha256", JSON.stringify([input.params, input.body]), "base64url");
  const entry = { userId: context.user.id, route, key, requestHash, now: context.now };
  const saveResult = (db, reply) => saveReply(db, { reply: JSON.stringify(reply), ...entry });

  try {
    return await transact(context, work, { saveResult });
  } catch (error) {
    const saved = await findReply(context.db, entry);
    if (!saved) throw error;
    if (saved.requestHash !== requestHash) throw new Problem("key_reused");
    return saved.reply;
  }
};

export const forgetOldReplies = ({ db, now }) => deleteRepliesBefore(db, { oldest: later(now, -KEPT_DAYS * DAY) });
