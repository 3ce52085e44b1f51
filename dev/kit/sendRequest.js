import { request } from "node:http";

const encodeBody = async (body) => {
  if (body === undefined) return {};
  if (!(body instanceof FormData)) return { contentType: "application/json", bytes: Buffer.from(JSON.stringify(body)) };
  const multipart = new Response(body);
  return { contentType: multipart.headers.get("content-type"), bytes: Buffer.from(await multipart.arrayBuffer()) };
};

const exchangeBytes = (url, options, requestBytes) =>
  new Promise((resolve, reject) => {
    request(url, options, (response) => {
      const chunks = [];
      response
        .on("data", (chunk) => chunks.push(chunk))
        .on("end", () => resolve({ response, responseBytes: Buffer.concat(chunks) }))
        .on("error", reject);
    })
      .on("error", reject)
      .end(requestBytes);
  });

/**
 * Sends `body` as JSON, or as multipart if it is a FormData. Resolves to `{status, headers, body}`, where `body` is the
 * parsed JSON or else a Buffer. It uses node:http because `fetch` costs more CPU per request than most routes do.
 */
export const sendRequest = async (url, { method, headers, body }) => {
  const { contentType, bytes } = await encodeBody(body);
  const bodyHeaders = bytes && { "content-type": contentType, "content-length": bytes.length };
  const options = { method, headers: { ...bodyHeaders, ...headers } };
  const { response, responseBytes } = await exchangeBytes(url, options, bytes);
  return {
    status: response.statusCode,
    headers: new Headers(response.headers),
    body: response.headers["content-type"]?.includes("json") ? JSON.parse(responseBytes) : responseBytes,
  };
};
