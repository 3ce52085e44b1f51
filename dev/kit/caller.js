const METHODS = ["get", "post", "put", "patch", "delete"];

const readBody = async (response) => {
  const bytes = Buffer.from(await response.arrayBuffer());
  return response.headers.get("content-type")?.includes("json") ? JSON.parse(bytes) : bytes;
};

/**
 * Calls the API as one person. `get`, `post` and the rest take `(path, body, headers)`, give the reply's body and throw
 * on a refusal. Those under `attempt` give `{status, body, headers, code}` whatever the answer.
 */
export const callerFor = (server, token) => {
  const attempt = async (method, path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, server.url), {
      method: method.toUpperCase(),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const reply = await readBody(response);
    return { status: response.status, headers: response.headers, body: reply, code: reply.error?.code };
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
