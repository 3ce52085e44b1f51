const KEPT_MESSAGES = 5000;

/** Stands in for both mail and SMS, and keeps what was sent in memory. */
export const createOutbox = () => {
  const messages = [];
  return {
    send: async (message) => {
      messages.unshift(message);
      messages.splice(KEPT_MESSAGES);
    },
    empty: () => messages.splice(0),
    /** Newest first; without an address, everyone's. */
    sentTo: (address) => messages.filter(({ to }) => !address || to === address),
  };
};
