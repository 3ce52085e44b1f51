import { once } from "node:events";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** The mail server refuses this mailbox, and quotes it as real ones do. */
export const UNKNOWN_MAILBOX = "nobody@example.com";

/** A real SMTP server on loopback: `{url, stop}`. It hands each mail to `outbox` before it acknowledges it. */
export const startMailServer = async (outbox, { port = 0 } = {}) => {
  const storeMail = async (stream, { rcptTo }) => {
    const { from, subject, text, html, attachments } = await simpleParser(stream);
    await outbox.send({ to: rcptTo[0].address, from: from.value[0].address, subject, text, html, attachments });
  };

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) =>
      done(address === UNKNOWN_MAILBOX ? new Error(`<${address}>: no such mailbox`) : null),
    onData: (stream, { envelope }, done) => storeMail(stream, envelope).then(() => done(), done),
  });
  // A sender that is killed resets its connections.
  smtp.on("error", (error) => {
    if (!["ECONNRESET", "EPIPE"].includes(error.code)) throw error;
  });
  const listener = smtp.listen(port, "127.0.0.1");
  await once(listener, "listening");

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
};
