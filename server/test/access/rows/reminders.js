import { row, SIGNED_IN } from "../row.js";

export const rows = [row("GET /me/reminders", SIGNED_IN)];
