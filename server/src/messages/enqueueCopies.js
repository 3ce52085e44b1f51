import { NOTICE_KINDS } from "@citrine/core/notices/kinds";

import { movePendingCopiesToQueue } from "./queries.js";

const ENQUEUE_INTERVAL_MS = 500;

/** Whether a notice of this `kind` must also reach a phone whose app is closed, by e-mail or SMS. */
export const isCopied = (kind) =>
  NOTICE_KINDS[kind].type === "booking_change" || ["reminder_24h", "slot_freed"].includes(kind);

export const enqueuePendingCopies = ({ db }) => movePendingCopiesToQueue(db);

/** Runs `enqueuePendingCopies` every ENQUEUE_INTERVAL_MS until `stop` is called. */
export const startEnqueueingCopies = (context) => {
  let currentRun = null;
  const timer = setInterval(() => {
    currentRun ??= enqueuePendingCopies(context)
      .catch((error) => {
        // The pool already logs a database outage.
        if (error.code !== "unavailable") context.log.error({ err: error }, "pending copies not enqueued");
      })
      .finally(() => {
        currentRun = null;
      });
  }, ENQUEUE_INTERVAL_MS);

  return {
    stop: async () => {
      clearInterval(timer);
      await currentRun;
    },
  };
};
