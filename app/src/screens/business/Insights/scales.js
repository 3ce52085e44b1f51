const ROUND_MULTIPLES = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];

/** `part` over `total`, or 0 when `total` is 0. Both may be decimal strings. */
export const getRatio = (part, total) => (Number(total) > 0 ? Number(part) / Number(total) : 0);

/** The smallest round number that is at least the largest of `values`. */
export const getAxisMaximum = (values) => {
  const maximum = Math.max(10, ...values);
  const magnitude = 10 ** Math.floor(Math.log10(maximum));
  return magnitude * ROUND_MULTIPLES.find((multiple) => magnitude * multiple >= maximum);
};
