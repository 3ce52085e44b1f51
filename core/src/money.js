// An amount is a decimal string such as "25.00". Sums are made in whole cents, so they are exact.

export const toCents = (amount) => Math.round(Number(amount) * 100);
export const fromCents = (cents) => (cents / 100).toFixed(2);
export const sumAmounts = (amounts) => fromCents(amounts.reduce((total, amount) => total + toCents(amount), 0));
export const subtractAmounts = (amount, less) => fromCents(toCents(amount) - toCents(less));

/** False for a fraction of a currency that has none, such as the yen. */
export const fitsCurrency = (amount, currency) =>
  toCents(amount) % 100 === 0 ||
  new Intl.NumberFormat("en", { style: "currency", currency }).resolvedOptions().maximumFractionDigits > 0;

const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads "25,50", "1 234.5", "25€50" and the like. Gives `{amount}`, or `{problem}` with a field error code. */
export const parseAmount = (typed) => {
  const text = String(typed)
    .replace(/(\d)\s*€\s*(\d{2})\s*$/, "$1,$2")
    .replace(/^\s*[€$£]|[€$£]\s*$/g, "")
    .replace(/\s+/g, " ")
    .trim();
  if (THOUSANDS_OR_DECIMALS.test(text)) return { problem: "ambiguous_amount" };

  const match = /\d/.test(text) && (PLAIN.exec(text) ?? GROUPED.exec(text));
  if (!match) return { problem: text ? "invalid_amount" : "required" };
  return { amount: `${Number(match[1].replace(/\D/g, ""))}.${(match.at(-1) ?? "").padEnd(2, "0")}` };
};
