import { transact } from "../db/transact.js";
import { lockLapsedRequests } from "./queries.js";
import { changeAppointment } from "./saveAppointment.js";

const lapseBatch = async (context) => {
  const requests = await lockLapsedRequests(context.db, { now: context.now });
  for (const request of requests) {
    await changeAppointment(context, request, "lapsed", { status: "cancelled", cancelledBy: "business" });
  }
  return requests.length;
};

/** Cancels the requests that nobody answered by their start. */
export const lapseRequests = async (context) => {
  while (await transact(context, lapseBatch));
};
