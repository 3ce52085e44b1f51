import { spanOfDates, toIso } from "@citrine/core/time";

import { findAppointmentBatch, findCashBatch } from "./queries.js";

// A column is `[key, kind, getValue?]`. `key` names its heading and, without `getValue`, the row's field.

const getClientName = (t, { clientName, clientDeleted, walkIn }) => {
  if (clientDeleted) return t("deletedUser");
  return walkIn ? t("walkIn") : clientName;
};

const getVisitColumns = (t) => [
  ["client", "text", (row) => getClientName(t, row)],
  ["services", "text", ({ lines }) => lines?.map(({ name }) => name).join(" + ")],
  ["staffName", "text", ({ staffName }) => (staffName === "" ? t("deletedUser") : staffName)],
];

export const APPOINTMENTS_TABLE = {
  name: "appointments",
  findBatch: findAppointmentBatch,
  getFilter: ({ from, to }, timezone) => {
    const [earliest, latest] = spanOfDates(timezone, from, to).map(toIso);
    return { earliest, latest };
  },
  getCursor: ({ start, id }) => ({ earliest: start, afterId: id }),
  getColumns: (t) => [
    ["date", "date", ({ start }) => start],
    ["start", "time"],
    ["end", "time"],
    ["status", "text", ({ status }) => t(`appointments.statuses.${status}`)],
    ...getVisitColumns(t),
    ["price", "number"],
    ["paid", "number"],
    ["clientPhone", "text"],
    ["note", "text"],
  ],
};

// A voided amount has a column of its own, so that summing Income or Expense gives the totals shown in Cash.
const getCountedAmount = (entry, type) => (entry.type === type && !entry.voidedAt ? entry.amount : null);

export const CASH_TABLE = {
  name: "cash",
  findBatch: findCashBatch,
  getFilter: ({ from, to }) => ({ from, to }),
  getCursor: ({ dayKey, seq }) => ({ from: dayKey, afterSeq: seq }),
  getColumns: (t) => [
    ["date", "dayKey", ({ dayKey }) => dayKey],
    ["type", "text", ({ type, voidedAt }) => t(`cash.${voidedAt ? "voidedTypes" : "types"}.${type}`)],
    ["income", "number", (entry) => getCountedAmount(entry, "income")],
    ["expense", "number", (entry) => getCountedAmount(entry, "expense")],
    ["method", "text", ({ method }) => t(`cash.methods.${method}`)],
    ["description", "text"],
    ...getVisitColumns(t),
    ["createdAt", "dateTime"],
    ["voidedAmount", "number", ({ amount, voidedAt }) => voidedAt && amount],
    ["voidReason", "text"],
  ],
};
