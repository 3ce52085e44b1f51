import { signUp } from "./people.js";

/** Invites one of `salon.team`, who signs up and joins. Gives their caller. */
export const joinTeam = async (server, salon, member, profile) => {
  const person = await signUp(server, { role: "staff", displayName: member.name, ...profile });
  const { code } = await salon.owner.post(`/staff/${member.id}/invite`);
  await person.post("/invites/accept", { code });
  return person;
};

export const removeFromTeam = (_server, salon, member) => salon.owner.delete(`/staff/${member.id}`);

/** Gives one of `salon.team` a whole day off, or closes the salon for it when `member` is null. */
export const takeDayOff = (salon, member, date) =>
  salon.owner.post(`${salon.path}/time-off`, {
    staffId: member?.id,
    start: salon.at("00:00", date),
    end: salon.at("24:00", date),
  });
