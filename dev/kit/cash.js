import { dateIn } from "@citrine/core/time";

/** A salon's cash book, used as its owner. An entry is €25 of income in cash unless told otherwise. */
export const cashBookOf = (server, salon) => {
  const { owner, path, business } = salon;
  const dayPath = (dayKey = dateIn(business.timezone, server.clock.now())) => `${path}/cash/${dayKey}`;

  const actionsOf = (caller) => ({
    add: (entry, headers) =>
      caller.post(`${path}/cash-entries`, { type: "income", amount: "25", method: "cash", ...entry }, headers),
    void: ({ id }, reason = "Entered twice") => caller.post(`${path}/cash-entries/${id}/void`, { reason }),
    waive: ({ id }) => caller.post(`${path}/awaiting-payment/${id}/no-charge`),
    read: (dayKey) => caller.get(dayPath(dayKey)),
    close: (drawer, dayKey) => caller.post(`${dayPath(dayKey)}/close`, drawer),
    reopen: (dayKey) => caller.post(`${dayPath(dayKey)}/reopen`),
  });

  return {
    ...actionsOf(owner),
    attempt: actionsOf(owner.attempt),
    awaiting: async () => (await owner.get(`${path}/awaiting-payment`)).items,
    /** Takes the arguments of `salon.bookManually`. */
    completeVisit: async (time, details) => {
      const { id } = await salon.bookManually(time, details);
      return owner.post(`/appointments/${id}/status`, { status: "completed" });
    },
  };
};
