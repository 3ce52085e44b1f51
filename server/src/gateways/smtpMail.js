import nodemailer from "nodemailer";

const TIMEOUTS = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 20_000 };

/** Mail: `send({to, subject, text, html?})` resolves once the mail server has taken the message. */
export const createSmtpMail = (smtpUrl, from) => {
  // Given an address, nodemailer reads its options from the query alone.
  const url = new URL(smtpUrl);
  url.search = new URLSearchParams({ ...TIMEOUTS, ...Object.fromEntries(url.searchParams) });
  const transport = nodemailer.createTransport(url.href, { from });
  return { send: (message) => transport.sendMail(message) };
};
