/**
 * Declares a route as `(path, options, handler)`.
 *
 * options:
 * - `access`: "public", "signedIn" (the default), or "team" or "owner" of the path's `:businessId`
 * - `params`, `query`, `body`: schemas. A path parameter that ends in "Id" needs none.
 * - `upload`: the most bytes in its multipart `file`
 * - `creates`: answers 201 and honours Idempotency-Key
 * - `transaction`: whether the handler runs in one; by default, all but GET do
 * - `counted`: false leaves it out of the requests-per-minute limit
 *
 * handler: `(context, {params, query, body, file, ip, headers})`. It returns the JSON reply, nothing for a 204, or a
 * function that writes to Express's response itself.
 */
const declare = (method) => (path, options, handler) => ({
  method,
  path,
  name: `${method} ${path}`,
  access: "signedIn",
  transaction: method !== "GET",
  counted: true,
  ...options,
  handler,
});

export const get = declare("GET");
export const post = declare("POST");
export const put = declare("PUT");
export const patch = declare("PATCH");
export const del = declare("DELETE");
