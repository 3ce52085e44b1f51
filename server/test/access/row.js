// The people of scene.js, in the order in which they try. The owner comes last, since theirs is the business.
export const EVERYONE = ["visitor", "stranger", "rival", "removed", "client", "member", "owner"];
export const SIGNED_IN = EVERYONE.filter((who) => who !== "visitor");
export const TEAM = ["member", "owner"];
export const OWNER = ["owner"];

/**
 * Says who may use a route; everyone else must be refused. A route can have several rows.
 *
 * `request` is `{query, body, ...pathParameters}`, or `(scene, person)` giving it, which runs again for each allowed
 * person and so can make fresh records. Path parameters default to the scene's `ids`.
 * GET rows share one scene unless they are `alone`; every other row gets its own.
 */
export const row = (route, allowed, request = {}, { alone = !route.startsWith("GET") } = {}) => ({
  route,
  allowed: EVERYONE.filter((who) => allowed.includes(who)),
  prepare: typeof request === "function" ? request : () => request,
  alone,
});
