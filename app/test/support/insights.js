import { getPeriod, listDates } from "@citrine/core/periods";

const buildPeriod = (date, amount) => {
  const period = getPeriod("week", date);
  const rows = [{ id: null, name: null, amount }];
  return {
    ...period,
    cutoff: null,
    income: {
      total: amount,
      byDay: listDates(period).map((day) => ({ date: day, amount: day === date ? amount : "0.00" })),
      byService: rows,
      byMember: rows,
    },
    occupancy: { workingMin: 600, bookedMin: 240, byMember: [] },
    visits: { completedCount: 3, noShowCount: 1, noShowValue: "25.00" },
    clients: { newCount: 1, returningCount: 2 },
    posts: [],
  };
};

export const INSIGHTS = {
  unit: "week",
  current: buildPeriod("2027-06-08", "90.00"),
  previous: buildPeriod("2027-06-01", "120.00"),
};
