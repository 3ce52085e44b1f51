import { isEmail } from "@citrine/core/contact";
import { dateIn } from "@citrine/core/time";
import { Eta } from "eta";

import { one } from "../db/statement.js";
import { Problem } from "../http/problem.js";

const templates = new Eta({ views: import.meta.dirname, cache: true });

const countSms = one(`
  INSERT INTO sms_days (day, sent) VALUES ($day, 1)
  ON CONFLICT (day) DO UPDATE SET sent = sms_days.sent + 1
  RETURNING sent`);

const sendSms = async ({ db, now, settings, sms }, message) => {
  const { sent } = await countSms(db, { day: dateIn("UTC", now) });
  if (sent > settings.SMS_DAILY_CAP) throw new Problem("sms_cap_reached");
  await sms.send(message);
};

/**
 * Sends a message by mail or SMS, whichever `to` is. SMS carries `text` alone; mail adds the `subject` as a heading,
 * an optional `highlight` in large type and a `footer`.
 */
export const sendMessage = (context, to, message) => {
  const { subject, text, footer } = message;
  if (!isEmail(to)) return sendSms(context, { to, text });
  return context.mail.send({ to, subject, text: `${text}\n\n${footer}`, html: templates.render("mail", message) });
};
