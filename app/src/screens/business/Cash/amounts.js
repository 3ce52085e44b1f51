import { fromCents } from "@citrine/core/money";

const MOST_PRICES = 8;
// Round amounts are ten times larger from this typical price on, and again at each further power of ten.
const FIRST_LARGE_PRICE = 150;

/** An amount for a text field, without the ".00" that nobody types. */
export const asTyped = (format, amount) => (amount ? format.typedAmount(amount.replace(/\.00$/, "")) : "");

/** The different prices of the first services on offer, lowest first. */
export const usualPrices = (services = []) => {
  const prices = services.filter(({ active, price }) => active && Number(price) > 0).map(({ price }) => price);
  return [...new Set(prices)].slice(0, MOST_PRICES).sort((one, other) => one - other);
};

/** `steps` suit euros. They grow with the business's prices, to suit pesos or yen as well. */
export const roundAmounts = (steps, services) => {
  const prices = usualPrices(services);
  const typical = Number(prices[Math.floor(prices.length / 2)] ?? 1);
  const scale = 10 ** Math.max(0, 1 + Math.floor(Math.log10(typical / FIRST_LARGE_PRICE)));
  return steps.map((step) => fromCents(step * scale * 100));
};
