import { fitsCurrency, fromCents, sumAmounts, toCents } from "@citrine/core/money";
import { listDates } from "@citrine/core/periods";

const sumNumbers = (numbers) => numbers.reduce((total, number) => total + number, 0);

/**
 * Splits `amount` over `lines` in proportion to their prices, or equally when all are free, in multiples of
 * `stepCents`. Rounding the cumulative share, not each part, makes the parts add up to `amount`.
 */
const splitByService = ({ amount, lines }, stepCents) => {
  const prices = lines.map(({ price }) => toCents(price));
  const weights = sumNumbers(prices) > 0 ? prices : prices.map(() => 1);
  const getCumulativeCents = (lineCount) => {
    const share = sumNumbers(weights.slice(0, lineCount)) / sumNumbers(weights);
    return Math.round((toCents(amount) * share) / stepCents) * stepCents;
  };
  return lines.map(({ serviceId }, index) => ({
    id: serviceId,
    cents: getCumulativeCents(index + 1) - getCumulativeCents(index),
  }));
};

/** Sums `parts` by `id`, largest first. The null id, which is income without an appointment, sorts last. */
const rankById = (parts, namesById) => {
  const centsById = new Map();
  for (const { id, cents } of parts) centsById.set(id, (centsById.get(id) ?? 0) + cents);

  const rows = [...centsById].map(([id, cents]) => ({ id, name: id && namesById[id], amount: fromCents(cents) }));
  const namedRows = rows
    .filter(({ id, amount }) => id && toCents(amount) > 0)
    .sort((left, right) => toCents(right.amount) - toCents(left.amount) || left.name.localeCompare(right.name));
  return [...namedRows, ...rows.filter(({ id }) => !id)];
};

export const summarizeIncome = ({ incomeByDay, incomeGroups, serviceNames, team, currency }, period) => {
  const stepCents = fitsCurrency("0.01", currency) ? 1 : 100;
  const serviceParts = incomeGroups.flatMap((group) =>
    group.lines ? splitByService(group, stepCents) : { id: null, cents: toCents(group.amount) },
  );
  const memberParts = incomeGroups.map(({ staffId, amount }) => ({ id: staffId, cents: toCents(amount) }));

  return {
    total: sumAmounts(incomeGroups.map(({ amount }) => amount)),
    byDay: listDates(period).map((date) => ({ date, amount: incomeByDay[date] ?? "0.00" })),
    byService: rankById(serviceParts, serviceNames),
    byMember: rankById(memberParts, Object.fromEntries(team.map(({ id, name }) => [id, name]))),
  };
};
