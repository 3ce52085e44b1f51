import { subtractAmounts, sumAmounts, toCents } from "./money.js";

export const ENTRY_TYPES = ["income", "expense"];
export const PAYMENT_METHODS = ["cash", "card", "transfer", "other"];

const sumOf = (entries, type) => sumAmounts(entries.filter((entry) => entry.type === type).map(({ amount }) => amount));
const netOf = (entries) => subtractAmounts(sumOf(entries, "income"), sumOf(entries, "expense"));

/** Voided entries don't count. Like `net`, each figure of `byMethod` is income less expenses. */
export const cashTotals = (entries) => {
  const counted = entries.filter(({ voidedAt }) => !voidedAt);
  const paidBy = (method) => counted.filter((entry) => entry.method === method);
  return {
    income: sumOf(counted, "income"),
    expense: sumOf(counted, "expense"),
    net: netOf(counted),
    byMethod: Object.fromEntries(PAYMENT_METHODS.map((method) => [method, netOf(paidBy(method))])),
  };
};

/** What the drawer should hold and, once it is counted, by how much it is over (or, below zero, short). */
export const checkDrawer = ({ totals, openingFloat, countedCash }) => {
  const expectedCash = sumAmounts([openingFloat ?? 0, totals.byMethod.cash]);
  return { expectedCash, difference: countedCash ? subtractAmounts(countedCash, expectedCash) : null };
};

export const amountDue = ({ price, paid }) => (toCents(paid) < toCents(price) ? subtractAmounts(price, paid) : null);
