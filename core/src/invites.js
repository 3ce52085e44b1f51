import { paths } from "./paths.js";

export const INVITE = {
  // No vowels, so that no code spells a word, and nothing that looks like 0 or 1.
  alphabet: "23456789BCDFGHJKMNPQRSTVWXYZ",
  length: 8,
  lifeDays: 7,
  wrongTriesPerUser: 10,
  wrongTriesPerIp: 60,
};

/** "7KQM-X4TB". */
export const displayInviteCode = (code) => `${code.slice(0, INVITE.length / 2)}-${code.slice(INVITE.length / 2)}`;

/** What an invite's QR code holds. */
export const inviteLink = (code) => `citrine:/${paths.joinTeam()}?code=${code}`;

/** The code in an invite's link, or undefined for any other text. */
export const codeOfInviteLink = (text) => text.split(inviteLink(""))[1]?.match(/^\w+/)?.[0];
