import { isEmail } from "@citrine/core/contact";

import { transact } from "../db/transact.js";
import { Problem } from "../http/problem.js";
import { redeemCode, sendCode } from "./oneTimeCodes.js";
import { readProfile } from "./profile.js";
import { lockContact, updateContact } from "./queries.js";

// Bound to the account, so the code neither signs anyone in nor works for another user.
const getPurpose = (user) => `change-contact:${user.id}`;

const rethrowUniqueViolation = (error) => {
  throw ["users_email_key", "users_phone_key"].includes(error.constraint) ? new Problem("contact_taken") : error;
};

/** Replies the same whether or not `identifier` has an account; only the holder of the code learns that. */
export const requestContactCode = (context, request) =>
  sendCode(context, { ...request, purpose: getPurpose(context.user) });

/** Sets the e-mail or the phone, whichever `identifier` is. Call it outside a transaction, as `redeemCode` requires. */
export const changeContact = async (context, { identifier, code }) => {
  const userId = context.user.id;
  await redeemCode(context, { identifier, code, purpose: getPurpose(context.user) });

  return transact(context, async (transaction) => {
    const previous = await lockContact(transaction.db, { userId });
    await updateContact(transaction.db, {
      userId,
      email: isEmail(identifier) ? identifier : previous.email,
      phone: isEmail(identifier) ? previous.phone : identifier,
      previousEmail: previous.email,
      previousPhone: previous.phone,
    }).catch(rethrowUniqueViolation);
    return readProfile(transaction, userId);
  });
};
