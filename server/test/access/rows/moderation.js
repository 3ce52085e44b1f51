import { row } from "../row.js";

export const rows = [
  row("POST /reports", ["stranger", "rival", "removed", "client"], ({ ids }) => ({
    body: { targetType: "business", targetId: ids.businessId, reason: "spam", text: "Sells followers." },
  })),
];
