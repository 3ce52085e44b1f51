import { OWNER, row, SIGNED_IN } from "../row.js";

const selectOwnerNotice = async ({ owner }) => ({ noticeId: (await owner.get("/notifications")).items[0].id });

export const rows = [
  row("GET /notifications", SIGNED_IN),
  row("GET /notifications/unread", SIGNED_IN),
  row("POST /notifications/read", SIGNED_IN, { body: { sideId: "client", reminderId: "reminder-1" } }),
  row("POST /notifications/:noticeId/read", OWNER, selectOwnerNotice),
];
