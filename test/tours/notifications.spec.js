import { signUp } from "@citrine/dev/kit/people.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { changeSystemSettings } from "../support/notifications.js";
import { button, expect, tab, tap, text, tour } from "../support/tour.js";

const openPrivateSalon = async (server, named) => {
  const salon = await openSalon(server, {
    owner: { identifier: "lucia@example.com" },
    business: { name: named("Estudio Alba") },
    service: { name: named("Corte y peinado") },
  });
  await salon.owner.patch(salon.path, { isPrivate: true });
  return salon;
};

tour("a client's notifications", async ({ server, openPhone, look, named, t }) => {
  const [salon, client] = await Promise.all([openPrivateSalon(server, named), signUp(server)]);
  const page = await openPhone(client, { handset: { notificationsNeedPrompt: true } });
  await tab(page, t("tabs.Notifications")).click();
  await look(page, "Notifications-empty");

  await client.put(`${salon.path}/follow`);
  await salon.owner.put(`${salon.path}/followers/${client.id}`);
  await publish(salon);
  const { id } = await salon.book(client, "09:00");
  await salon.owner.post(`/appointments/${id}/status`, { status: "cancelled" });
  await server.setClock(salon.at("18:00", "2027-06-13"));
  await client.post("/notifications/read", {});
  const booking = await salon.book(client, "10:00");
  await salon.owner.post(`/appointments/${booking.id}/reschedule`, { start: salon.at("11:00") });
  await server.setClock(salon.at("11:00", "2027-06-14"));
  await expect(tab(page, t("notifications.badgeLabel", { count: 2 }))).toBeVisible();
  await look(page, "Notifications");
});

tour("an owner's notifications and their settings", async ({ server, openPhone, look, named, t }) => {
  const [salon, otherSalon, client] = await Promise.all([
    openPrivateSalon(server, named),
    openSalon(server),
    signUp(server, { displayName: named("Elena Ruiz") }),
  ]);
  await client.put(`${salon.path}/follow`);
  await salon.book(client, "10:00");
  const { id } = await otherSalon.book(salon.owner, "11:00");
  await otherSalon.owner.post(`/appointments/${id}/status`, { status: "cancelled" });

  const page = await openPhone(salon.owner);
  const bell = button(page, t("notifications.badgeLabel", { count: 2 }));
  await expect(bell).toBeVisible();
  await look(page, "Agenda-unread");
  await bell.click();
  await look(page, "Notifications-owner");

  await tap(page, t("notifications.settings.title"));
  await changeSystemSettings(page, { notificationsDenied: true });
  await expect(text(page, t("notifications.permission.denied"))).toBeVisible();
  await look(page, "NotificationSettings");
});
