import { one } from "../db/statement.js";
import { get } from "./route.js";

const ping = one(`SELECT 'ok' AS status`);

export const healthRoute = get("/health", { access: "public", counted: false }, ({ db }) => ping(db));
