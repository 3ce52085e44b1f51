import { SIGN_IN_CODE_PATTERN, signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

export const MONDAY = "2027-06-14";

/** A new salon, and a new client booked there on Tuesday 15 June at 10:00. */
export const createBooking = async (server, { client: profile, ...salonOptions } = {}) => {
  const [salon, client] = await Promise.all([openSalon(server, salonOptions), signUp(server, profile)]);
  return { salon, client, booking: await salon.book(client, "10:00") };
};

/** The notices of one `type` that `person` has received, oldest first. */
export const listNoticesOfType = async (person, type) =>
  (await person.get("/notifications")).items.filter((notice) => notice.type === type).reverse();

/** The copies of notices that `outbox` holds for `person`, newest first. */
export const listCopies = (outbox, person) =>
  outbox.sentTo(person.identifier).filter(({ text }) => !SIGN_IN_CODE_PATTERN.test(text));
