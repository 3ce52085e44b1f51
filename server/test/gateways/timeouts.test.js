import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";

import { createOutbox } from "@citrine/dev/api/outbox.js";
import { startMailServer } from "@citrine/dev/kit/mailServer.js";
import { startTcpProxy } from "@citrine/dev/kit/tcpProxy.js";

import { createHttpSms } from "../../src/gateways/httpSms.js";
import { createSmtpMail } from "../../src/gateways/smtpMail.js";

const TEST_OPTIONS = { timeout: 30_000 };
const MAIL_MESSAGE = { to: "ana@example.com", subject: "Hello", text: "Hello" };
const SMS_MESSAGE = { to: "+34600000001", text: "Hello" };

const createProxiedMail = async (t, timeoutMs) => {
  const mailServer = await startMailServer(createOutbox());
  const proxy = await startTcpProxy(mailServer.url);
  const mail = createSmtpMail(proxy.url, "hello@citrine.example", { timeoutMs });
  t.after(() => Promise.all([mail.close(), proxy.stop(), mailServer.stop()]));
  return { proxy, mail };
};

const createSmsWithHandler = async (t, handleRequest) => {
  const gateway = createServer(handleRequest);
  await once(gateway.listen(0, "127.0.0.1"), "listening");
  t.after(() => gateway.close().closeAllConnections());
  return createHttpSms(`http://127.0.0.1:${gateway.address().port}`, { timeoutMs: 100 });
};

test("sending mail times out when the server accepts the connection and stays silent", TEST_OPTIONS, async (t) => {
  const { proxy, mail } = await createProxiedMail(t, 100);
  proxy.startOutage();
  await assert.rejects(mail.send(MAIL_MESSAGE), { code: "EABORT" });
});

test("a pooled mail connection that goes silent is replaced after one timeout", TEST_OPTIONS, async (t) => {
  const { proxy, mail } = await createProxiedMail(t, 1500);
  await mail.send(MAIL_MESSAGE);
  proxy.startOutage();
  proxy.endOutage();

  await assert.rejects(mail.send(MAIL_MESSAGE), { code: "EABORT" });
  await assert.doesNotReject(mail.send(MAIL_MESSAGE));
});

test("sending an SMS times out when the gateway accepts the request and stays silent", TEST_OPTIONS, async (t) => {
  const sms = await createSmsWithHandler(t, () => {});
  await assert.rejects(sms.send(SMS_MESSAGE), { code: "ECONNABORTED" });
});

test("sending an SMS times out when the gateway never finishes its response", TEST_OPTIONS, async (t) => {
  const sms = await createSmsWithHandler(t, (_request, response) => response.write("{"));
  await assert.rejects(sms.send(SMS_MESSAGE), { code: "ECONNABORTED" });
});
