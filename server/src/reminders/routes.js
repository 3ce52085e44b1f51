import { get } from "../http/route.js";
import { listReminders } from "./listReminders.js";

export const reminderRoutes = [get("/me/reminders", {}, listReminders)];
