import axios from "axios";

import { connectionDoubted, serverAnswered } from "../store/connection";
import { selectToken, signedOut } from "../store/session";

export const createHttp = (baseURL) => axios.create({ baseURL, timeout: 20_000 });

/**
 * Sends an axios request as the signed-in user, for RTK Query. An error is `{code, status?, fields?}`, with the code
 * "unreachable" when our server gave no answer.
 */
export const sendRequest = async (request, { dispatch, getState, signal, extra }) => {
  const token = selectToken(getState());
  const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  try {
    const response = await extra.http.request({ ...request, headers, signal });
    dispatch(serverAnswered({ serverTime: Date.parse(response.headers["server-time"]), deviceTime: Date.now() }));
    return { data: response.data };
  } catch (failure) {
    if (!axios.isAxiosError(failure)) throw failure;
    const { status, data } = failure.response ?? {};
    const { code = "unreachable", fields } = data?.error ?? {};
    if (code === "unreachable" || code === "unavailable") dispatch(connectionDoubted());
    if (code === "signed_out" && token && token === selectToken(getState())) dispatch(signedOut());
    return { error: { code, status, fields } };
  }
};

const withBody =
  (method) =>
  (url, { idempotencyKey, ...data } = {}) => ({ method, url, data, headers: { "Idempotency-Key": idempotencyKey } });

export const get = (url, params) => ({ url, params });
export const post = withBody("POST");
export const put = withBody("PUT");
export const patch = withBody("PATCH");
export const del = (url) => ({ method: "DELETE", url });

const UPLOAD_TIMEOUT_MS = 120_000;

/** `file` is a gateway's `formPart`. */
export const upload = (url, file, fields = {}) => {
  const data = new FormData();
  Object.entries(fields).forEach(([name, value]) => data.append(name, String(value)));
  data.append("file", file);
  return { method: "POST", url, data, headers: { "Content-Type": "multipart/form-data" }, timeout: UPLOAD_TIMEOUT_MS };
};
