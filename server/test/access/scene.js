import { addDays } from "@citrine/core/time";
import { callerFor } from "@citrine/dev/kit/caller.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon, TUESDAY } from "@citrine/dev/kit/salon.js";
import { joinTeam, removeFromTeam } from "@citrine/dev/kit/team.js";

/**
 * A salon and a caller for each kind of person. `rival` owns another business. `appointment` is the client's, with
 * `member`, on TUESDAY at 09:00; `book()` makes another like it on a later day.
 */
export const setScene = async (server) => {
  const [salon, rivalSalon, client, stranger] = await Promise.all([
    openSalon(server, { team: ["Lucía", "Marco", "Inés"] }),
    openSalon(server),
    signUp(server),
    signUp(server),
  ]);
  const [member, removed] = await Promise.all(salon.team.slice(1).map((place) => joinTeam(server, salon, place)));
  await removeFromTeam(server, salon, salon.team[2]);

  const staffId = salon.team[1].id;
  let daysBooked = 0;
  const book = () => salon.book(client, "09:00", { staffId, date: addDays(TUESDAY, daysBooked++) });
  const appointment = await book();

  return {
    server,
    salon,
    appointment,
    book,
    ids: { businessId: salon.business.id, serviceId: salon.service.id, staffId, appointmentId: appointment.id },
    visitor: callerFor(server),
    stranger,
    rival: rivalSalon.owner,
    removed,
    client,
    member,
    owner: salon.owner,
  };
};
