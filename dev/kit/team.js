import { signUp } from "./people.js";

/** Gives one of `salon.team` an account of their own, and returns its caller. */
export const joinTeam = async (server, salon, member) => {
  const person = await signUp(server, { role: "staff", displayName: member.name });
  const values = [person.id, member.id, salon.business.id];
  await server.db.query("UPDATE staff SET user_id = $1 WHERE id = $2 AND business_id = $3", values);
  return person;
};

export const removeFromTeam = async (server, salon, member) => {
  const values = [server.clock.now(), member.id, salon.business.id];
  await server.db.query("UPDATE staff SET removed_at = $1 WHERE id = $2 AND business_id = $3", values);
};
