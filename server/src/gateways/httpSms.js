import axios from "axios";

const SEND_TIMEOUT_MS = 10_000;

/** SMS: `send({to, text})` resolves once the gateway has taken the message. */
export const createHttpSms = (gatewayUrl, { timeoutMs = SEND_TIMEOUT_MS } = {}) => ({
  send: ({ to, text }) => axios.post(gatewayUrl, { to, text }, { timeout: timeoutMs, maxRedirects: 0 }),
});
