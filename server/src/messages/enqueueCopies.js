import { NOTICE_KINDS } from "@citrine/core/notices/kinds";

import { enqueueAll } from "../jobs/enqueue.js";

const TASK_BY_CHANNEL = { mail: "sendMailCopy", sms: "sendSmsCopy" };

const isCopied = (kind) =>
  NOTICE_KINDS[kind].type === "booking_change" || ["reminder_24h", "slot_freed"].includes(kind);

/** Queues an e-mail or SMS for those of the stored `notices` that must also reach a phone whose app is closed. */
export const enqueueCopies = (context, notices) =>
  enqueueAll(
    context,
    notices
      .filter(({ kind, copyChannel }) => copyChannel && isCopied(kind))
      .map(({ id, copyChannel }) => ({ task: TASK_BY_CHANNEL[copyChannel], payload: { noticeId: id } })),
  );
