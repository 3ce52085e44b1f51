import { DAY, later } from "@citrine/core/time";
import { fetchImageMetadata, jpegBytes, plainImage } from "@citrine/dev/kit/pictures.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { button, expect, field, radio, tab, tap, test as journey, text } from "../support/journey.js";
import { choosePhotos } from "../support/photos.js";

const test = journey.extend({
  salon: async ({ server }, provide) => provide(await openSalon(server, { team: ["Lucía", "Marco"] })),
  page: async ({ openPhone, salon }, provide) => provide(await openPhone(salon.owner)),
});

const PHOTO_HEIGHT = 100;

/** JPEGs that can be told apart by their widths. */
const createPhotos = (widths) => Promise.all(widths.map((width) => jpegBytes(width, PHOTO_HEIGHT)));

const listPosts = async ({ owner, path }, kind = "post") => (await owner.get(`${path}/posts?kind=${kind}`)).items;

const readWidths = (salon, post) =>
  Promise.all(post.mediaUrls.map(async (url) => (await fetchImageMetadata(salon.owner, url)).width));

const composePost = async (page, photos) => {
  await tab(page, "Showcase").click();
  await tap(page, "Create your first post");
  await choosePhotos(page, "Choose photos", photos);
  await expect(radio(page, /^Photo/)).toHaveCount(photos.length);
  await field(page, "Caption").fill("Soft layers");
};

/** Publishes two photos, of which only the first is uploaded. Later uploads succeed. */
const failSecondUpload = async (page) => {
  const uploads = { count: 0 };
  await page.route("**/media", (route) => {
    uploads.count += 1;
    return uploads.count === 2 ? route.abort() : route.continue();
  });
  await composePost(page, await createPhotos([101, 102]));
  await tap(page, "Publish");
  await expect(text(page, "Upload failed")).toBeVisible();
  return uploads;
};

const retryDraft = async (page) => {
  await tap(page, "Try again");
  await expect(text(page, "Your post is published")).toBeVisible();
};

test("an owner posts ten photos in the order chosen, with the service and who did it", async ({ page, salon }) => {
  await composePost(page, await createPhotos([101, 102, 103, 104, 105, 106, 107, 108, 109, 110]));
  await expect(button(page, "Add photos")).toHaveCount(0);
  await radio(page, "Photo 3 of 10").click();
  await tap(page, "Move photo earlier");
  await tap(page, "Move photo earlier");
  await tap(page, /^Service shown/);
  await radio(page, "Cut and finish").click();
  await tap(page, /^Done by/);
  await radio(page, "Marco").click();
  await tap(page, "Publish");

  await expect(button(page, "Open post: Soft layers")).toBeVisible();
  const [post] = await listPosts(salon);
  expect(await readWidths(salon, post)).toEqual([103, 101, 102, 104, 105, 106, 107, 108, 109, 110]);
  expect(post.look).toMatchObject({ serviceName: "Cut and finish", staffName: "Marco" });
});

test("a 4032×3024 photo with EXIF orientation 6 is published upright at 1536×2048", async ({ page, salon }) => {
  await composePost(page, [await plainImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer()]);
  await tap(page, "Publish");

  await expect(button(page, "Open post: Soft layers")).toBeVisible();
  const [post] = await listPosts(salon);
  expect(await fetchImageMetadata(salon.owner, post.mediaUrls[0])).toMatchObject({ width: 1536, height: 2048 });
});

test("a failed upload stays as a draft through a restart, and its retry resumes", async ({ page, salon }) => {
  const uploads = await failSecondUpload(page);
  await page.reload();
  await tab(page, "Showcase").click();
  await retryDraft(page);

  await expect(button(page, "Open post: Soft layers")).toHaveCount(1);
  await expect(text(page, "Post · 2 photos")).toHaveCount(0);
  expect(await readWidths(salon, (await listPosts(salon))[0])).toEqual([101, 102]);
  expect(uploads.count).toBe(3);
});

test("a draft uploads its photos again after the server has removed them", async ({ page, salon, server }) => {
  const uploads = await failSecondUpload(page);
  await server.setClock(later(server.clock.now(), DAY));
  await retryDraft(page);

  expect(await readWidths(salon, (await listPosts(salon))[0])).toEqual([101, 102]);
  expect(uploads.count).toBe(5);
});

test("retrying after a lost reply and a restart does not post twice", async ({ page, salon }) => {
  await composePost(page, await createPhotos([101]));
  const dropReply = async (route) => {
    if (route.request().method() !== "POST") return route.continue();
    await route.fetch();
    return route.abort();
  };
  await page.route("**/posts", dropReply);
  await tap(page, "Publish");
  await expect(text(page, "Upload failed")).toBeVisible();
  expect(await listPosts(salon)).toHaveLength(1);

  await page.unroute("**/posts");
  await page.reload();
  await tab(page, "Showcase").click();
  await retryDraft(page);
  expect(await listPosts(salon)).toHaveLength(1);
});

test("offline, a story can only be saved as a draft, which is published once back online", async ({ page, salon }) => {
  await tab(page, "Showcase").click();
  await tap(page, "Add a story");
  await choosePhotos(page, "Choose a photo", await createPhotos([101]));
  await expect(button(page, "Remove photo")).toBeVisible();
  await page.context().setOffline(true);
  await expect(button(page, "Publish")).toBeDisabled();
  await expect(text(page, "You need a connection to do this.")).toBeVisible();

  await tap(page, "Save as draft");
  await expect(text(page, "You need a connection to publish.")).toBeVisible();
  await page.context().setOffline(false);
  await tap(page, "Publish");
  await expect(button(page, "Open story, 24 h left")).toBeVisible();
  expect(await listPosts(salon, "story")).toHaveLength(1);
});

test("an owner deletes a post and a story from the showcase", async ({ page, salon }) => {
  await Promise.all([publish(salon), publish(salon, { kind: "story" })]);
  await tab(page, "Showcase").click();

  for (const kind of ["post", "story"]) {
    const tileName = new RegExp(`^Open ${kind}`);
    await tap(page, tileName);
    await tap(page, "More options");
    await tap(page, "Delete");
    await tap(page.getByRole("alertdialog"), "Delete");
    await expect(button(page, "Add a story")).toBeVisible();
    await expect(button(page, tileName)).toHaveCount(0);
    expect(await listPosts(salon, kind)).toEqual([]);
  }
});
