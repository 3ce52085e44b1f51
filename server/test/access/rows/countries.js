import { EVERYONE, row } from "../row.js";

export const rows = [row("GET /countries", EVERYONE)];
