import { createHmac } from "node:crypto";

/** For short secrets and addresses, whose plain hashes could be found by trying them all. */
export const keyedHash = ({ settings }, ...parts) =>
  createHmac("sha256", settings.APP_SECRET).update(JSON.stringify(parts)).digest("base64url");
