import { randomBytes } from "node:crypto";

import { HOUR, later } from "@citrine/core/time";

import { keyedHash } from "../../accounts/keyedHash.js";
import { redeemCode, sendCode } from "../../accounts/oneTimeCodes.js";
import { Problem } from "../../http/problem.js";
import * as queries from "./queries.js";

const SESSION_DURATION = 12 * HOUR;
const purpose = "moderation";

export const createToken = () => randomBytes(32).toString("base64url");

/** Sends a code to any `email`, so that the response does not reveal which addresses are moderators'. */
export const sendModeratorCode = (context, { email, ip }) =>
  sendCode(context, { identifier: email, purpose, ip, locale: context.locale });

/** Redeems `code` and returns a new session token. Throws `forbidden` if `email` is not a moderator's. */
export const signInModerator = async (context, { email, code }) => {
  await redeemCode(context, { identifier: email, purpose, code });
  const token = createToken();
  const expiresAt = later(context.now, SESSION_DURATION);
  const session = await queries.insertSession(context.db, { tokenHash: keyedHash(context, token), email, expiresAt });
  if (!session) throw new Problem("forbidden");
  return token;
};

export const findModeratorByToken = (context, token) =>
  queries.findSessionModerator(context.db, { tokenHash: keyedHash(context, token), now: context.now });

export const signOutModerator = (context, token) =>
  queries.deleteSession(context.db, { tokenHash: keyedHash(context, token) });

export const deleteExpiredModeratorSessions = ({ db, now }) => queries.deleteExpiredSessions(db, { now });
