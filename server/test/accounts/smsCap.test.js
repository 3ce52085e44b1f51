import assert from "node:assert/strict";
import { after, test } from "node:test";

import { createOutbox } from "@citrine/dev/api/outbox.js";
import { startSmsGateway } from "@citrine/dev/kit/smsGateway.js";

import { createHttpSms } from "../../src/gateways/httpSms.js";
import { outcome, outcomesOf } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";
import { visitorOf } from "../support/signInSteps.js";

const delivered = createOutbox();
const gateway = await startSmsGateway(delivered);
const server = await serverForTests({ world: { sms: createHttpSms(gateway.url) }, settings: { SMS_DAILY_CAP: 3 } });
after(gateway.stop);

const askByPhone = (index) => visitorOf(server, { identifier: `+3461234567${index}` }).ask();

test("the gateway gets no more than the daily cap, e-mail goes on, and the next UTC day starts afresh", async () => {
  assert.deepEqual(await outcomesOf(6, askByPhone), { 204: 3, "429 sms_cap_reached": 3 });
  assert.equal(delivered.sentTo().length, 3);
  assert.equal(outcome(await visitorOf(server).ask()), "204");

  server.clock.set("2027-06-10T23:59:59Z");
  assert.equal(outcome(await askByPhone(9)), "429 sms_cap_reached");
  server.clock.set("2027-06-11T00:00:00Z");
  assert.equal(outcome(await askByPhone(9)), "204");
});
