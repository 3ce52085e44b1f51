import { LOCAL_PUSH_TOKEN } from "./localPush";

export const CLIENT = {
  id: "user-1",
  role: "client",
  displayName: "Elena Ruiz",
  email: "elena@example.com",
  locale: "en",
  pushToken: LOCAL_PUSH_TOKEN,
  notifPrefs: { reminders: true, follows: true, business: true, messages: true },
  workplaces: [],
};

export const OWNER = {
  ...CLIENT,
  role: "business",
  workplaces: [
    {
      businessId: "business-1",
      staffId: "staff-1",
      isOwner: true,
      name: "Estudio Alba",
      timezone: "Europe/Madrid",
      currency: "EUR",
      country: "ES",
    },
  ],
};
