const DEFAULT_CAPACITY = 5000;

/** Stands in for both mail and SMS, and keeps the last `capacity` messages in memory. */
export const createOutbox = ({ capacity = DEFAULT_CAPACITY } = {}) => {
  const messages = [];
  return {
    send: async (message) => {
      messages.unshift(message);
      messages.splice(capacity);
    },
    empty: () => messages.splice(0),
    /** Newest first; without an address, everyone's. */
    sentTo: (address) => messages.filter(({ to }) => !address || to === address),
  };
};
