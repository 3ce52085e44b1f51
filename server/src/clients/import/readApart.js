import { fork } from "node:child_process";
import { join } from "node:path";

import { Problem } from "../../http/problem.js";

const READER = join(import.meta.dirname, "reader.js");
const CONFINED = {
  execArgv: ["--max-old-space-size=256"],
  timeout: 45_000,
  env: {},
  stdio: ["ignore", "ignore", "ignore", "ipc"],
  serialization: "advanced",
};

const runReader = (request) =>
  new Promise((resolve, reject) => {
    fork(READER, CONFINED)
      .on("message", ({ list, refusal, fault }) => {
        if (list) resolve(list);
        else reject(refusal ? new Problem(refusal.code, refusal) : fault);
      })
      .on("error", reject)
      // A signal means that it ran out of memory or time.
      .on("close", (code, signal) =>
        reject(signal ? new Problem("list_too_heavy") : new Error(`The list reader ended with code ${code}.`)),
      )
      .send(request);
  });

let lastInLine = Promise.resolve();

/** `readList` in a process of its own, one file at a time, so that no file can stall the server or use up its memory. */
export const readApart = (request) => {
  const reading = lastInLine.then(() => runReader(request));
  lastInLine = Promise.allSettled([reading]).then(() => {});
  return reading;
};
