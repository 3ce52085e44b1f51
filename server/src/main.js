import { createPool } from "./db/pool.js";
import { createDiskStore } from "./gateways/diskStore.js";
import { createHttpSms } from "./gateways/httpSms.js";
import { createSmtpMail } from "./gateways/smtpMail.js";
import { createBufferedDestination, createLog } from "./log.js";
import { startServer } from "./server.js";
import { readSettings, SettingsError } from "./settings.js";

const run = async () => {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL, createBufferedDestination());
  const db = createPool(settings.DATABASE_URL, log, { timeoutMs: settings.DATABASE_TIMEOUT_MS });
  const mail = createSmtpMail(settings.SMTP_URL, settings.MAIL_FROM);
  const server = await startServer({
    settings,
    log,
    db,
    clock: { now: () => new Date() },
    mail,
    sms: settings.SMS_URL ? createHttpSms(settings.SMS_URL) : null,
    mediaStore: await createDiskStore(settings.MEDIA_DIR),
  });
  log.info({ host: settings.HOST, port: server.port }, "listening");

  const stopServer = async () => {
    await server.stop();
    mail.close();
    await db.end();
  };
  process.once("SIGTERM", stopServer).once("SIGINT", stopServer);
};

run().catch((error) => {
  console.error("Citrine could not start.");
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
