import { signUp } from "@citrine/dev/kit/people.js";
import { everyDay, openSalon, TUESDAY } from "@citrine/dev/kit/salon.js";

/** A salon whose only time on Tuesday, 09:00, is taken by `booking`, and a `client` who can join its waitlist. */
export const createFullDay = async (server, { client: profile, ...salonOptions } = {}) => {
  const [salon, client] = await Promise.all([
    openSalon(server, { weeklyHours: everyDay("09:00", "10:00"), ...salonOptions }),
    signUp(server, profile),
  ]);
  const booking = await salon.bookManually("09:00");
  const buildRequest = (details) => ({ serviceId: salon.service.id, date: TUESDAY, ...details });
  return {
    salon,
    client,
    booking,
    joinWaitlist: (details, person = client) => person.post(`${salon.path}/waitlist`, buildRequest(details)),
    attemptJoin: (details) => client.attempt.post(`${salon.path}/waitlist`, buildRequest(details)),
  };
};

export const listEntries = async (client) => (await client.get("/waitlist")).items;
