import { uploadDrawing } from "@citrine/dev/demo/pictures.js";
import { cashBookOf } from "@citrine/dev/kit/cash.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

// [date, member index, client index, amount paid, or null for a no-show]
const VISITS = [
  ["2027-05-31", 0, 0, "60"],
  ["2027-06-01", 1, 1, "45"],
  ["2027-06-02", 0, 0, "95"],
  ["2027-06-04", 1, 1, "110"],
  ["2027-06-05", 0, 0, "130"],
  ["2027-06-07", 0, 0, "70"],
  ["2027-06-08", 1, 1, "58"],
  ["2027-06-09", 0, 2, "102.50"],
  ["2027-06-09", 1, 1, null],
];

/** On Thursday 10 June at 10:00, this week has €250 of income and last week had €200 by the same time. */
export const openSalonWithHistory = async (server, named = (name) => name) => {
  const salon = await openSalon(server, {
    team: ["Lucía", "Marco"].map(named),
    service: { name: named("Balayage"), price: "58", durationMin: 120 },
  });
  const { owner, path, team } = salon;
  const cashBook = cashBookOf(server, salon);
  const clients = await Promise.all(["Elena", "Hugo", "Noa"].map((name) => owner.post(`${path}/clients`, { name })));

  for (const [date, memberIndex, clientIndex, amount] of VISITS) {
    const details = { date, staffId: team[memberIndex].id, clientRecordId: clients[clientIndex].id };
    const { id } = await salon.bookManually("09:00", details);
    await owner.post(`/appointments/${id}/status`, { status: amount ? "completed" : "no_show" });
    if (amount) await cashBook.add({ appointmentId: id, amount, forDay: date });
  }
  await cashBook.add({ amount: "19.50", description: "Olaplex" });

  const post = await publish(salon, {
    caption: named("Balayage caramel"),
    serviceId: salon.service.id,
    mediaUrls: [await uploadDrawing(owner, "hair", "balayage")],
  });
  await salon.book(await signUp(server), "09:00", { postId: post.id });
  return salon;
};
