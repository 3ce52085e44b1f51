import countryToCurrency from "country-to-currency";

import { invalid, Problem } from "../http/problem.js";
import { lockWholeTeam } from "../team/queries.js";
import { hasTakings } from "./queries.js";

const CURRENCIES = new Set(Object.values(countryToCurrency));

export const requireKnownCurrency = (currency) => {
  if (!CURRENCIES.has(currency)) throw invalid({ currency: currency ? "invalid" : "required" });
};

/** Amounts are stored without a currency, so a new one would change what every past amount means. */
export const checkCurrencyChange = async (db, businessId, currency) => {
  requireKnownCurrency(currency);
  // Waits for any booking that is being made.
  await lockWholeTeam(db, { businessId });
  if ((await hasTakings(db, { businessId })).exists) throw new Problem("currency_fixed");
};
