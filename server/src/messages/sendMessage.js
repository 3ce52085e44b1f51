import { isEmail } from "@citrine/core/contact";
import { dateIn } from "@citrine/core/time";
import { Eta } from "eta";

import { Problem } from "../http/problem.js";
import { releaseSms, reserveSms } from "./queries.js";

const templates = new Eta({ views: import.meta.dirname, cache: true });

const sendSms = async ({ db, now, settings, sms }, message, capShare) => {
  const day = dateIn("UTC", now);
  const limit = Math.floor(settings.SMS_DAILY_CAP * capShare);
  if (!(await reserveSms(db, { day, limit }))) throw new Problem("sms_cap_reached");
  try {
    await sms.send(message);
  } catch (error) {
    // Otherwise retries during a gateway outage would use up the cap.
    await releaseSms(db, { day });
    throw error;
  }
};

/**
 * Sends `message` by e-mail or SMS, whichever `to` is. The HTML has `subject`, `text`, an optional `highlight` and
 * `details`, and `footer`. An SMS is `plainText` alone, and is refused beyond `smsCapShare` of the daily cap.
 */
export const sendMessage = (context, to, message, { smsCapShare = 1 } = {}) => {
  const { subject, text, plainText = text, footer } = message;
  if (!isEmail(to)) return sendSms(context, { to, text: plainText }, smsCapShare);
  return context.mail.send({ to, subject, text: `${plainText}\n\n${footer}`, html: templates.render("mail", message) });
};
