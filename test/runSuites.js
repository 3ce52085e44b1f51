// `npm test`: runs every workspace's tests in parallel queues, and prints each suite's output in one piece.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { constants, setPriority } from "node:os";

// The suites of a queue run one at a time. `server` and `bench` each start several servers, so running both beside the
// journeys could exceed PostgreSQL's default of 100 connections.
const QUEUES = [
  [{ workspace: "test" }],
  [{ workspace: "core" }, { workspace: "server" }, { workspace: "bench" }],
  [
    { workspace: "app", script: "test:unit" },
    // The build has no timeouts, so it can wait for the CPU time that the other queues leave idle.
    { workspace: "app", script: "test:build", isLowPriority: true },
  ],
];

const runSuite = async ({ workspace, script = "test", isLowPriority }) => {
  const npmArguments = ["run", script, "-w", workspace];
  const command = `npm ${npmArguments.join(" ")}`;
  const startTime = performance.now();
  console.log(`Started: ${command}`);

  const child = spawn("npm", npmArguments, { stdio: ["ignore", "pipe", "pipe"] });
  if (isLowPriority) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  const outputChunks = [];
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => outputChunks.push(chunk));
  const [exitCode] = await once(child, "close");

  console.log(`\n===== ${command} =====\n${Buffer.concat(outputChunks)}`);
  return { command, passed: exitCode === 0, seconds: Math.round((performance.now() - startTime) / 1000) };
};

const runQueue = async (suites) => {
  const results = [];
  for (const suite of suites) results.push(await runSuite(suite));
  return results;
};

const results = (await Promise.all(QUEUES.map(runQueue))).flat();
console.table(results);
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
