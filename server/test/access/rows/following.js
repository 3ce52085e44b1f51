import { OWNER, row, SIGNED_IN } from "../row.js";

const aFollower = async ({ client, salon }) => ({ userId: (await client.put(`${salon.path}/follow`)).followerId });

export const rows = [
  row("GET /me/follows", SIGNED_IN),
  row("PUT /businesses/:businessId/follow", SIGNED_IN),
  row("DELETE /businesses/:businessId/follow", SIGNED_IN),
  row("GET /me/mutes", SIGNED_IN),
  row("PUT /businesses/:businessId/mute", SIGNED_IN),
  row("DELETE /businesses/:businessId/mute", SIGNED_IN),
  row("GET /businesses/:businessId/followers", OWNER),
  row("PUT /businesses/:businessId/followers/:userId", OWNER, aFollower),
  row("DELETE /businesses/:businessId/followers/:userId", OWNER, aFollower),
  row("GET /businesses/:businessId/blocks", OWNER),
  row("PUT /businesses/:businessId/blocks/:userId", OWNER, aFollower),
  row("DELETE /businesses/:businessId/blocks/:userId", OWNER, aFollower),
];
