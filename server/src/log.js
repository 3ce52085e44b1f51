import pino from "pino";

const EMAIL_ADDRESS = /[^\s<>"'(/]+@[^\s<>"')/]+/g;

// Drivers attach rows and recipients to their errors, and mail servers quote addresses. None of that is logged.
const describeError = (error) => ({
  code: error.code,
  stack: String(error.stack ?? error).replace(EMAIL_ADDRESS, "[address]"),
  cause: error.cause && describeError(error.cause),
});

export const createLog = (level, destination) => pino({ level, serializers: { err: describeError } }, destination);

/** Standard output, written in batches instead of once per request. pino flushes it when the process exits. */
export const createBufferedDestination = () => pino.destination({ minLength: 8192, periodicFlush: 250 });
