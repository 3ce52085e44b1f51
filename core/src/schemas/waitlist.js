import { newBooking } from "./booking.js";
import { date } from "./fields.js";

export const newWaitlistEntry = newBooking
  .pick({ serviceId: true, extraServiceIds: true, staffId: true })
  .extend({ date });
