import { isEmail } from "@citrine/core/contact";
import { LEGAL_PATHS } from "@citrine/core/paths";
import { createTranslator } from "@citrine/core/translator";

import { transact } from "../db/transact.js";
import { Problem } from "../http/problem.js";
import { sendMessage } from "../messages/sendMessage.js";
import { contactStrings } from "./contactStrings.js";
import { redeemCode, sendCode } from "./oneTimeCodes.js";
import { readProfile } from "./profile.js";
import { lockContact, updateContact } from "./queries.js";

const getTranslator = createTranslator(contactStrings);

// Bound to the account, so the code neither signs anyone in nor works for another user.
const getPurpose = (user) => `change-contact:${user.id}`;

const rethrowUniqueViolation = (error) => {
  throw ["users_email_key", "users_phone_key"].includes(error.constraint) ? new Problem("contact_taken") : error;
};

/** Stores `identifier` as the e-mail or the phone, and returns the value that it replaces, or null. */
const replaceIdentifier = async ({ db, user }, identifier) => {
  const field = isEmail(identifier) ? "email" : "phone";
  const previous = await lockContact(db, { userId: user.id });
  await updateContact(db, {
    ...previous,
    [field]: identifier,
    userId: user.id,
    previousEmail: previous.email,
    previousPhone: previous.phone,
  }).catch(rethrowUniqueViolation);
  return previous[field];
};

// Sent directly, because a queued job would store the address. A failure does not undo the change.
const sendChangeAlert = async (context, identifier, locale) => {
  const t = getTranslator(locale);
  const text = t("text", { identifier, url: `${context.settings.PUBLIC_URL}${LEGAL_PATHS.contact}?lang=${locale}` });
  try {
    await sendMessage(context, identifier, { locale, subject: t("subject"), text, footer: t("footer") });
  } catch (error) {
    context.log.warn({ err: error }, "contact change alert not sent");
  }
};

/** Replies the same whether or not `identifier` has an account; only the holder of the code learns that. */
export const requestContactCode = (context, request) =>
  sendCode(context, { ...request, purpose: getPurpose(context.user) });

/** Sets the e-mail or the phone, and alerts the previous one. Call it outside a transaction, as `redeemCode` requires. */
export const changeContact = async (context, { identifier, code }) => {
  await redeemCode(context, { identifier, code, purpose: getPurpose(context.user) });
  const previous = await transact(context, (transaction) => replaceIdentifier(transaction, identifier));
  const profile = await readProfile(context, context.user.id);
  if (previous && previous !== identifier) await sendChangeAlert(context, previous, profile.locale);
  return profile;
};
