import { addressLine } from "@citrine/core/address";
import { displayPhone, isEmail } from "@citrine/core/contact";
import { HOUR, MINUTE } from "@citrine/core/time";
import { createTranslator } from "@citrine/core/translator";

import { placeOf } from "../booking/presentAppointment.js";
import { findAppointment } from "../booking/queries.js";
import { readNotices } from "../notices/readNotices.js";
import { copyStrings } from "./copyStrings.js";
import { findNoticeCopy } from "./queries.js";
import { sendMessage } from "./sendMessage.js";

const SLOT_FREED_LIFETIME_MS = HOUR;
// The rest of the daily cap is reserved for sign-in codes.
const SMS_CAP_SHARE = 0.8;

const getTranslator = createTranslator(copyStrings);

/** A delayed copy is obsolete once its appointment has changed again or ended. It could arrive after a newer one. */
const isObsolete = ({ notice, copy, appointment }, now, attempts) => {
  const ageMs = now - notice.createdAt;
  if (attempts === 1 && ageMs < MINUTE) return false;
  if (!appointment) return ageMs > SLOT_FREED_LIFETIME_MS;
  const deadline = notice.type === "reminder" ? appointment.start : appointment.end;
  return appointment.revision !== copy.appointmentRevision || deadline <= now;
};

const listDetails = ({ notice, appointment }) => {
  if (!appointment) return [];
  // A notice to the team does not name the business, and one person can work at several.
  if (notice.side === "work") return [appointment.businessName];
  const address = appointment.status !== "cancelled" && addressLine(placeOf(appointment));
  return [address, displayPhone(appointment.businessPhone)].filter(Boolean);
};

const buildMessage = ({ notice, appointment, locale }) => {
  const { title, body } = notice;
  const details = listDetails({ notice, appointment });
  const plainText = [title, body, ...details].join("\n");
  return { locale, subject: title, text: body, details, plainText, footer: getTranslator(locale)("footer") };
};

const isPermanentFailure = (error) =>
  error.code === "sms_cap_reached" || (error.command === "RCPT TO" && error.responseCode >= 500);

/** Sends notice `noticeId` by e-mail, or by SMS to an account without one. Throws if the queue should retry it. */
export const sendNoticeCopy = async (context, { noticeId }, { attempts }) => {
  const { db, now, sms, log } = context;
  const copy = await findNoticeCopy(db, { noticeId });
  const [notice] = await readNotices(context, [noticeId]);
  if (!copy || !notice || !(isEmail(copy.recipient) || sms)) return;
  const appointment = copy.appointmentId && (await findAppointment(db, copy));
  if (isObsolete({ notice, copy, appointment }, now, attempts)) return;

  const message = buildMessage({ notice, appointment, locale: copy.locale });
  try {
    await sendMessage(context, copy.recipient, message, { smsCapShare: SMS_CAP_SHARE });
  } catch (error) {
    log.warn({ err: error, noticeId }, "notice copy not sent");
    // The queue stores the thrown message, and a mail server's reply can quote the recipient.
    if (!isPermanentFailure(error)) throw new Error(`Copy of notice ${noticeId} failed with code ${error.code}.`);
  }
};
