import nodemailer from "nodemailer";

// A sign-in request waits for its mail, and the app gives up after 20 seconds.
const SEND_TIMEOUT_MS = 15_000;
const TIMEOUTS = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 20_000 };
const POOL_OPTIONS = { pool: true, maxConnections: 20 };

/** `send({to, subject, text, html?})` resolves once the SMTP server accepts the message. `close` ends its connections. */
export const createSmtpMail = (smtpUrl, from, { timeoutMs = SEND_TIMEOUT_MS } = {}) => {
  // Given an address, nodemailer reads its options from the query alone.
  const url = new URL(smtpUrl);
  url.search = new URLSearchParams({ ...TIMEOUTS, ...POOL_OPTIONS, ...Object.fromEntries(url.searchParams) });
  const transport = nodemailer.createTransport(url.href, { from });
  return {
    send: (message) => transport.sendMail({ ...message, signal: AbortSignal.timeout(timeoutMs) }),
    close: () => transport.close(),
  };
};
