import { OWNER } from "./users";

const [{ businessId, staffId, timezone }] = OWNER.workplaces;

export const MEMBER = {
  id: staffId,
  name: "Lucía",
  weeklyHours: [0, 2].map((weekday) => ({ weekday, start: "01:00", end: "12:00" })),
  timeOff: [],
};

// At 02:00 on Tuesday 15 June, because a mocked ScrollView stays at the top of the grid.
export const APPOINTMENT = {
  id: "appointment-1",
  businessId,
  staffId,
  staffName: MEMBER.name,
  clientName: "Elena Ruiz",
  lines: [{ serviceId: "service-1", name: "Cut", durationMin: 60, price: "25.00" }],
  price: "25.00",
  paid: "0.00",
  currency: "EUR",
  status: "confirmed",
  timezone,
  start: "2027-06-15T00:00:00.000Z",
  end: "2027-06-15T01:00:00.000Z",
  blockedUntil: "2027-06-15T01:00:00.000Z",
};
