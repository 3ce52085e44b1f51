/**
 * Declares a web page as `(path, handler, options?)`. The option `counted: false` exempts it from the rate limit.
 *
 * handler: `(context, request, response)`, where `context` also holds the reader's `locale`. It returns
 * `{view, status?, ...data}` to render a template from views/, or writes to `response` itself and returns nothing.
 */
const declarePage = (method) => (path, handler, options) => ({ method, path, handler, counted: true, ...options });

export const getPage = declarePage("get");
export const postForm = declarePage("post");
