import { isEmail } from "@citrine/core/contact";

import { transact } from "../db/transact.js";
import { redeemCode, sendCode } from "./oneTimeCodes.js";
import { readProfile } from "./profile.js";
import { ensureUserByEmail, ensureUserByPhone } from "./queries.js";
import { openSession } from "./sessions.js";

const purpose = "sign-in";

export const requestSignInCode = (context, request) => sendCode(context, { ...request, purpose });

/** The first sign-in with an address makes its account. */
export const signIn = async (context, { identifier, code }) => {
  const { locale } = await redeemCode(context, { identifier, code, purpose });
  const ensureUser = isEmail(identifier) ? ensureUserByEmail : ensureUserByPhone;

  return transact(context, async (transaction) => {
    const { id } = await ensureUser(transaction.db, { identifier, locale, now: context.now });
    return { token: await openSession(transaction, id), user: await readProfile(transaction, id) };
  });
};
