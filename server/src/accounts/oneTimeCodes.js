import { randomInt } from "node:crypto";

import { isEmail } from "@citrine/core/contact";
import { SIGN_IN_CODE } from "@citrine/core/limits";
import { DEFAULT_LOCALE } from "@citrine/core/locales";
import { HOUR, later, MINUTE, SECOND } from "@citrine/core/time";
import { createTranslator } from "@citrine/core/translator";

import { transact } from "../db/transact.js";
import { Problem } from "../http/problem.js";
import { sendMessage } from "../messages/sendMessage.js";
import { codeStrings } from "./codeStrings.js";
import { keyedHash } from "./keyedHash.js";
import * as queries from "./queries.js";

const { digits, lifeMinutes, wrongTries, resendSeconds } = SIGN_IN_CODE;
const UNUSED_PER_ADDRESS = 5;
const UNUSED_PER_IP = 60;

const translatorFor = createTranslator(codeStrings);

const storeCode = async ({ db, now }, code) => {
  await queries.lockCodeIssuing(db);
  const recent = await queries.countRecentCodes(db, { ...code, now, hourAgo: later(now, -HOUR) });

  const waitSeconds = recent.unusedSince ? resendSeconds - (now - recent.unusedSince) / SECOND : 0;
  if (waitSeconds > 0) throw new Problem("code_just_sent", { retryAfterSeconds: Math.ceil(waitSeconds) });
  if (recent.forAddress >= UNUSED_PER_ADDRESS || recent.fromIp >= UNUSED_PER_IP) throw new Problem("too_many_codes");
  return queries.insertCode(db, { ...code, now });
};

/** Sends a new code, good only for `purpose`. Call it outside a transaction: it waits for the mail server. */
export const sendCode = async (context, { identifier, purpose, ip, locale = DEFAULT_LOCALE }) => {
  if (!isEmail(identifier) && !context.sms) throw new Problem("sms_unavailable");

  const code = String(randomInt(10 ** digits)).padStart(digits, "0");
  const stored = await transact(context, (transaction) =>
    storeCode(transaction, {
      identifierHash: keyedHash(context, identifier),
      ipHash: keyedHash(context, ip),
      codeHash: keyedHash(context, identifier, purpose, code),
      locale,
    }),
  );

  const t = translatorFor(locale);
  const text = t("text", { code, minutes: lifeMinutes });
  try {
    // Sent at once rather than queued, since a queued job would store the code.
    await sendMessage(context, identifier, {
      locale,
      subject: t("subject"),
      text,
      highlight: code,
      footer: t("footer"),
    });
  } catch (error) {
    await queries.withdrawCode(context.db, stored);
    throw error instanceof Problem ? error : new Problem("code_not_sent", { cause: error });
  }
};

/** Uses up a code, or refuses. Call it outside a transaction, or a wrong try would be rolled back uncounted. */
export const redeemCode = async (context, { identifier, purpose, code }) => {
  const tried = await queries.tryCode(context.db, {
    identifierHash: keyedHash(context, identifier),
    codeHash: keyedHash(context, identifier, purpose, code),
    oldest: later(context.now, -lifeMinutes * MINUTE),
    wrongTries,
  });
  if (!tried?.used) throw new Problem("wrong_code");
  return { locale: tried.locale };
};

export const forgetOldCodes = ({ db, now }) => queries.deleteCodesBefore(db, { oldest: later(now, -HOUR) });
