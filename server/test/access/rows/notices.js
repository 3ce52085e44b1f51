import { row, SIGNED_IN } from "../row.js";

export const rows = [row("GET /notifications", SIGNED_IN)];
