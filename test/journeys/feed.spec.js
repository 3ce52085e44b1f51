import { paths } from "@citrine/core/paths";
import { uploadPicture } from "@citrine/dev/kit/pictures.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { createFollower, openFeed } from "../support/feed.js";
import { button, expect, radio, tab, tap, test, text } from "../support/journey.js";

const EMPTY_FEED = "Follow businesses to see their work";

const getNoticeTypes = async (person) => (await person.get("/notifications")).items.map(({ type }) => type);
const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

const muteFromPost = async (page) => {
  await tap(page, "More options");
  await tap(page, "Mute account");
  await expect(text(page, EMPTY_FEED)).toBeVisible();
};

test("acceptance 8: a muted business's post is not in Feed and sends no notice", async ({ server, openPhone }) => {
  const salon = await openSalon(server);
  await publish(salon);
  const client = await createFollower(server, salon);
  const page = await openFeed(openPhone, client);
  await muteFromPost(page);

  await publish(salon);
  await server.settle();
  const feedResponse = page.waitForResponse("**/feed");
  await tab(page, "Bookings").click();
  await tab(page, "Feed").click();

  expect((await (await feedResponse).json()).items).toEqual([]);
  await expect(text(page, EMPTY_FEED)).toBeVisible();
  expect(await getNoticeTypes(client)).toEqual([]);
  expect(await client.get(salon.path)).toMatchObject({ followStatus: "active", muted: true });
});

test("only a cancellation arrives from a muted business, and the offline cache drops its work", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server);
  const publishPostAndStory = () =>
    Promise.all(["post", "story"].map((kind) => publish(salon, { kind, caption: `Balayage ${kind}` })));
  await publishPostAndStory();
  const client = await createFollower(server, salon);
  const appointment = await salon.book(client, "10:00");
  const earlierNoticeTypes = await getNoticeTypes(client);
  const page = await openFeed(openPhone, client);
  for (const kind of ["post", "story"]) await expect.poll(() => readStorage(page)).toContain(`Balayage ${kind}`);
  // With the refetches left pending, only the app's own eviction can change the cache.
  await page.route(/\/(feed|stories)\b/, () => {});
  await muteFromPost(page);

  await publishPostAndStory();
  await salon.owner.post(`/appointments/${appointment.id}/status`, { status: "cancelled" });
  await server.settle();

  expect(await getNoticeTypes(client)).toEqual(["booking_change", ...earlierNoticeTypes]);
  await expect.poll(() => readStorage(page)).not.toContain("Balayage");
});

test("unmuting in Profile restores the business's posts", async ({ server, openPhone }) => {
  const salon = await openSalon(server);
  await publish(salon, { caption: "Soft layers" });
  const client = await createFollower(server, salon);
  await client.put(`${salon.path}/mute`);
  const page = await openFeed(openPhone, client);

  await tab(page, "Profile").click();
  await tap(page, "Muted accounts");
  await tap(page, "Unmute");
  await expect(text(page, "You haven’t muted anyone")).toBeVisible();
  await tap(page, "Back");
  await tab(page, "Feed").click();

  await expect(text(page, "Soft layers")).toBeVisible();
});

test("a post reported from the grid leaves both the grid and the feed", async ({ server, openPhone }) => {
  const salon = await openSalon(server);
  await publish(salon, { caption: "Cheap watches" });
  const page = await openFeed(openPhone, await createFollower(server, salon));
  await tap(page.getByRole("article"), /^Estudio Alba/);
  await tap(page, "Open post: Cheap watches");

  await tap(page, "More options");
  await tap(page, "Report");
  await radio(page, "Spam").click();
  await tap(page, "Send report");

  await expect(text(page, "No posts yet")).toBeVisible();
  await tap(page, "Back");
  await expect(text(page, EMPTY_FEED)).toBeVisible();
});

test("the owner deletes a post from its screen", async ({ server, openPhone }) => {
  const salon = await openSalon(server);
  const post = await publish(salon);
  const page = await openPhone(salon.owner, { link: `citrine:/${paths.post(post.id)}` });

  await tap(page, "More options");
  await tap(page, "Delete");
  await button(page.getByRole("alertdialog"), "Delete").click();

  await expect(tab(page, "Agenda")).toBeVisible();
  expect((await salon.owner.get(`${salon.path}/posts`)).items).toEqual([]);
});

test("scrolling loads every page and keeps few posts mounted", async ({ server, openPhone }) => {
  const POST_COUNT = 45;
  const MAX_MOUNTED_POSTS = 25;
  const salon = await openSalon(server);
  const mediaUrls = [await uploadPicture(salon.owner)];
  for (let index = 0; index < POST_COUNT; index += 1) await publish(salon, { mediaUrls, caption: `Look ${index}` });
  const page = await openFeed(openPhone, await createFollower(server, salon));
  const posts = page.getByRole("article");
  await posts.first().hover();

  let peakMountedCount = 0;
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    peakMountedCount = Math.max(peakMountedCount, await posts.count());
    expect(await text(page, /^Look 0$/).count()).toBe(1);
  }).toPass({ intervals: [50] });

  expect(peakMountedCount).toBeLessThanOrEqual(MAX_MOUNTED_POSTS);
});
