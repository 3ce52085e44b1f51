import { randomInt, randomUUID } from "node:crypto";

import { callerFor } from "@citrine/dev/kit/caller.js";
import { lastCodeSentTo } from "@citrine/dev/kit/people.js";

export const newAddress = () => `${randomUUID()}@example.com`;

const newIp = () => `2001:db8:${randomInt(0xffff).toString(16)}:${randomInt(0xffff).toString(16)}::1`;

/** Someone who signs in step by step. Unless told, they have an address and a network of their own. */
export const visitorOf = (server, { identifier = newAddress(), ip = newIp() } = {}) => {
  const post = (path, body) => callerFor(server).attempt.post(path, { identifier, ...body }, { "x-forwarded-for": ip });
  return {
    identifier,
    ask: (body) => post("/auth/request-code", body),
    lastCode: () => lastCodeSentTo(server, identifier),
    verify: (code, body) => post("/auth/verify", { code, ...body }),
  };
};
