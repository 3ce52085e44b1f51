import axios from "axios";

/** SMS: `send({to, text})` resolves once the gateway has taken the message. */
export const createHttpSms = (gatewayUrl) => ({
  send: ({ to, text }) => axios.post(gatewayUrl, { to, text }, { timeout: 10_000, maxRedirects: 0 }),
});
