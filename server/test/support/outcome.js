/** A reply in short: "201", or "409 slot_taken". */
export const outcome = ({ status, code }) => (code ? `${status} ${code}` : String(status));

/** Sends `count` requests at once, and counts their replies by outcome. */
export const outcomesOf = async (count, request) => {
  const tally = {};
  for (const reply of await Promise.all(Array.from({ length: count }, (_unused, index) => request(index)))) {
    tally[outcome(reply)] = (tally[outcome(reply)] ?? 0) + 1;
  }
  return tally;
};
