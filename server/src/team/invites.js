import { randomInt } from "node:crypto";

import { INVITE } from "@citrine/core/invites";
import { DAY, HOUR, later } from "@citrine/core/time";

import { keyedHash } from "../accounts/keyedHash.js";
import { lockUser } from "../accounts/queries.js";
import { transact } from "../db/transact.js";
import { found, Problem } from "../http/problem.js";
import { teamChanged } from "../realtime/events.js";
import { loadOwnMember } from "./access.js";
import * as queries from "./inviteQueries.js";
import { presentMember } from "./listTeam.js";
import { findMember } from "./queries.js";

const { alphabet, length, lifeDays, wrongTriesPerUser, wrongTriesPerIp } = INVITE;

const hashCode = (context, code) => keyedHash(context, "invite", code);

/** A new code replaces the member's old one. It is given out once, and never stored or saved as a reply. */
export const inviteMember = async (context, staffId) => {
  const member = await loadOwnMember(context, staffId, { lock: true });
  if (member.userId) throw new Problem("already_joined");

  const code = Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");
  const expiresAt = later(context.now, lifeDays * DAY);
  await queries.replaceInvite(context.db, { staffId, codeHash: hashCode(context, code), expiresAt });
  return { code, expiresAt };
};

// Tries take turns, so guessing in parallel gains nothing.
const takeTurn = async ({ db, now, user }, guesser) => {
  found(await lockUser(db, { userId: user.id }));
  await queries.lockTriesFromIp(db, guesser);
  const { byUser, fromIp } = await queries.countWrongTries(db, { ...guesser, now, hourAgo: later(now, -HOUR) });
  if (byUser >= wrongTriesPerUser || fromIp >= wrongTriesPerIp) throw new Problem("too_many_invite_tries");
};

const refuseSecondPlace = (error) => {
  throw error.constraint === "staff_one_place_per_team" ? new Problem("already_in_team") : error;
};

const tryCode = async (context, { code, ip }) => {
  const { db, now, user } = context;
  const guesser = { userHash: keyedHash(context, user.id), ipHash: keyedHash(context, ip) };
  await takeTurn(context, guesser);

  const codeHash = hashCode(context, code);
  await queries.lockInvitedMember(db, { codeHash });
  const place = await queries.redeemInvite(db, { codeHash, userId: user.id, now }).catch(refuseSecondPlace);
  if (!place) {
    await queries.insertWrongTry(db, { ...guesser, now });
    return null;
  }
  context.publish(teamChanged([place.ownerId, user.id], place.businessId));
  return presentMember({ ...context, user: { ...user, workplaces: [place] } }, await findMember(db, place));
};

/** Call it outside a transaction, or a wrong try would be rolled back uncounted. */
export const acceptInvite = async (context, answer) => {
  const member = await transact(context, (transaction) => tryCode(transaction, answer));
  if (!member) throw new Problem("wrong_invite");
  return member;
};

export const forgetOldInviteTries = ({ db, now }) => queries.deleteOldTries(db, { hourAgo: later(now, -HOUR) });
