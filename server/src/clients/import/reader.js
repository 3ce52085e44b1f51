// The process that readApart.js starts. It answers one message and ends.
import { LIMITS } from "@citrine/core/limits";

import { Problem } from "../../http/problem.js";
import { readList } from "./readList.js";

const MOST_BUFFERED = 4 * LIMITS.unpackedWorkbookBytes;
const WATCH_MS = 20;

// The heap's limit leaves out buffers, which a workbook that lies about its size would fill.
setInterval(() => {
  if (process.memoryUsage().arrayBuffers > MOST_BUFFERED) process.kill(process.pid);
}, WATCH_MS).unref();

const failure = (error) =>
  error instanceof Problem
    ? { refusal: { code: error.code, message: error.message, fields: error.fields } }
    : { fault: error };

process.once("message", async (request) => {
  const answer = await readList(request).then((list) => ({ list }), failure);
  process.send(answer, () => process.disconnect());
});
