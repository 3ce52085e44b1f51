/** Caches the result of `compute(key)` for ever, so the set of possible keys must be small. */
export const memoize = (compute) => {
  const results = new Map();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
};
