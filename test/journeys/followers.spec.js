import { paths } from "@citrine/core/paths";
import { signUp } from "@citrine/dev/kit/people.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { button, expect, tab, tap, test, text } from "../support/journey.js";

test("acceptance 7: a private business's posts stay hidden until its owner approves the request", async ({
  server,
  openPhone,
}) => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  await publish(salon, { caption: "Soft layers" });
  const ownerPage = await openPhone(salon.owner);
  await tab(ownerPage, "Manage").click();
  await ownerPage.getByRole("switch", { name: "Private profile" }).click();
  await tap(ownerPage, "Make private");
  await expect.poll(async () => (await client.get(salon.path)).isPrivate).toBe(true);

  const clientPage = await openPhone(client, { link: `citrine:/${paths.business(salon.business.id)}` });
  await tap(clientPage, "Follow");
  await expect(button(clientPage, "Requested")).toBeVisible();
  await expect(text(clientPage, "This profile is private")).toBeVisible();
  await expect(button(clientPage, "Open post: Soft layers")).toHaveCount(0);

  await tap(ownerPage, /^Notifications/);
  await tap(ownerPage, /Elena Ruiz/);
  await tap(ownerPage, "Approve");
  await expect(text(ownerPage, "No requests waiting")).toBeVisible();
  await expect(button(clientPage, "Following")).toBeVisible();
  await expect(button(clientPage, "Open post: Soft layers")).toBeVisible();
});

test("an owner declines a request and removes a follower", async ({ server, openPhone }) => {
  const { owner, path } = await openSalon(server);
  const [follower, requester] = await Promise.all([signUp(server), signUp(server, { displayName: "Hugo Torres" })]);
  await follower.put(`${path}/follow`);
  await owner.patch(path, { isPrivate: true });
  await requester.put(`${path}/follow`);
  const page = await openPhone(owner);

  await tab(page, "Showcase").click();
  await tap(page, "1 follow request");
  await tap(page, "Decline");
  await expect(text(page, "No requests waiting")).toBeVisible();
  await tab(page, "Followers").click();
  await tap(page, "Options for Elena Ruiz");
  await tap(page, "Remove follower");
  await tap(page, "Yes, remove");

  await expect(text(page, "No followers yet")).toBeVisible();
  expect((await owner.get(`${path}/followers`)).items).toEqual([]);
});

test("a client blocked from their record cannot book until unblocked", async ({ server, openPhone }) => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  await salon.book(client, "09:00");
  const attemptBooking = () => client.attempt.post("/appointments", salon.request("11:00"));
  const page = await openPhone(salon.owner);

  await tab(page, "Clients").click();
  await tap(page, /^Elena Ruiz/);
  await expect(text(page, "Uses Citrine")).toBeVisible();
  await tap(page, "More options");
  await tap(page, "Block");
  await tap(page, "Yes, block");
  await expect(text(page, "Account blocked")).toBeVisible();
  expect((await attemptBooking()).code).toBe("blocked");

  await tap(page, "Back");
  await tab(page, "Showcase").click();
  await tap(page, /^0 followers/);
  await tab(page, "Blocked").click();
  await tap(page, "Unblock Elena Ruiz");
  await tap(page, "Yes, unblock");
  await expect(text(page, "You haven’t blocked anyone")).toBeVisible();
  expect((await attemptBooking()).status).toBe(201);
});
