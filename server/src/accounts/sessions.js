import { hash, randomBytes } from "node:crypto";

import { DAY, HOUR, later } from "@citrine/core/time";
import DataLoader from "dataloader";

import { sessionEnded } from "../realtime/events.js";
import * as queries from "./queries.js";

const IDLE_LIMIT = 90 * DAY;

const hashToken = (token) => hash("sha256", token, "base64url");

const loaders = new WeakMap();

// Requests that arrive together share one look-up. Nothing is cached, so a revoked session fails at once.
const sessionLoader = (db) => {
  const loadBatch = async (tokenHashes) => {
    const sessions = new Map((await queries.findSessions(db, { tokenHashes })).map((row) => [row.tokenHash, row]));
    return tokenHashes.map((tokenHash) => sessions.get(tokenHash));
  };
  if (!loaders.has(db)) loaders.set(db, new DataLoader(loadBatch, { cache: false, batchScheduleFn: setImmediate }));
  return loaders.get(db);
};

/** `{id, sessionId, workplaces: [{businessId, staffId, isOwner, timezone}]}`, or null. */
export const userOfToken = async ({ db, now }, token) => {
  const session = await sessionLoader(db).load(hashToken(token));
  if (!session || now - session.lastSeenMs >= IDLE_LIMIT) return null;

  const { id, sessionId, workplaces } = session;
  if (now - session.lastSeenMs > HOUR) await queries.touchSession(db, { sessionId, now });
  return { id, sessionId, workplaces };
};

export const openSession = async ({ db, now }, userId) => {
  const token = randomBytes(32).toString("base64url");
  await queries.insertSession(db, { tokenHash: hashToken(token), userId, now });
  return token;
};

export const signOut = async ({ db, user, publish }) => {
  await queries.deleteSession(db, user);
  publish(sessionEnded(user.sessionId));
};

/** Deletes every session of `userId` but `exceptSessionId`, and closes their sockets. */
export const revokeSessions = async ({ db, publish }, { userId, exceptSessionId }) => {
  const revoked = await queries.deleteUserSessions(db, { userId, exceptSessionId });
  revoked.forEach(({ id }) => publish(sessionEnded(id)));
  return { revokedCount: revoked.length };
};

export const forgetIdleSessions = async ({ db, now, publish }) => {
  const lapsed = await queries.deleteSessionsBefore(db, { oldest: later(now, -IDLE_LIMIT) });
  lapsed.forEach(({ id }) => publish(sessionEnded(id)));
};
