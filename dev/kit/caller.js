import { sendRequest } from "./sendRequest.js";

const METHODS = ["get", "post", "put", "patch", "delete"];

/**
 * Calls the API as one person. `get`, `post` and the rest take `(path, body, headers)`, give the reply's body and throw
 * on a refusal. Those under `attempt` give `{status, body, headers, code}` whatever the answer.
 */
export const callerFor = (server, token) => {
  const attempt = async (method, path, body, headers) => {
    const allHeaders = { ...(token && { authorization: `Bearer ${token}` }), ...headers };
    const response = await sendRequest(new URL(path, server.url), { method, headers: allHeaders, body });
    return { ...response, code: response.body.error?.code };
  };

  const succeed = async (method, path, ...rest) => {
    const { status, body } = await attempt(method, path, ...rest);
    if (status >= 400) throw new Error(`${method} ${path} gave ${status}: ${JSON.stringify(body)}`);
    return body;
  };

  const byMethod = (call) => Object.fromEntries(METHODS.map((method) => [method, call.bind(null, method)]));
  return { token, ...byMethod(succeed), attempt: byMethod(attempt) };
};

/** A multipart body with `bytes` as its file. */
export const fileForm = (bytes, name = "photo.jpg", fields = {}) => {
  const form = new FormData();
  Object.entries(fields).forEach(([field, value]) => form.append(field, value));
  form.append("file", new Blob([bytes]), name);
  return form;
};
