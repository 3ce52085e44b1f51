/**
 * `Promise.all` for steps started together in one transaction. Their statements share a round trip and run in order.
 * It waits for every step, and rethrows the error of the first that failed, since later errors only follow from it.
 */
export const awaitPipeline = async (steps) => {
  const outcomes = await Promise.allSettled(steps);
  const failure = outcomes.find(({ status }) => status === "rejected");
  if (failure) throw failure.reason;
  return outcomes.map(({ value }) => value);
};
