import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { test } from "node:test";

import { LIMITS } from "@citrine/core/limits";
import { callerFor, fileForm } from "@citrine/dev/kit/caller.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { fetchImageMetadata, jpegBytes, plainImage, uploadPicture } from "@citrine/dev/kit/pictures.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { serverForTests } from "../support/server.js";

const server = await serverForTests();

test("a photo taken sideways is stored upright within 2048 px, without its metadata, with a thumbnail", async () => {
  const person = await signUp(server);
  const photo = plainImage(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N" } });
  const { url } = await person.post("/media", fileForm(await photo.jpeg().toBuffer()));

  const { width, height, exif, orientation } = await fetchImageMetadata(person, url);
  assert.deepEqual([width, height, exif, orientation], [1536, 2048, undefined, undefined]);
  assert.equal((await fetchImageMetadata(person, `${url}?size=thumb`)).height, 480);
});

test("a small picture is not enlarged, and one made for print is stored in screen colours", async () => {
  const person = await signUp(server);
  const { url } = await person.post("/media", fileForm(await plainImage().toColourspace("cmyk").jpeg().toBuffer()));
  const { width, space } = await fetchImageMetadata(person, url);
  assert.deepEqual([width, space], [64, "srgb"]);
});

test("an upload that is no usable JPEG is refused with the reason, and leaves nothing on disk", async () => {
  const fileNamesBefore = readdirSync(server.settings.MEDIA_DIR);
  const person = await signUp(server);
  const whole = await jpegBytes(800, 600);
  const cases = [
    [fileForm(await plainImage().png().toBuffer()), 415, "not_jpeg"],
    [fileForm(Buffer.alloc(0)), 415, "not_jpeg"],
    [fileForm(whole.subarray(0, whole.length / 2)), 400, "unreadable_image"],
    [fileForm(Buffer.concat([whole], LIMITS.imageBytes + 1)), 413, "too_large"],
    [fileForm(await jpegBytes(8000, 6300)), 413, "too_many_pixels"],
    [new FormData(), 400, "invalid_input"],
    [{ file: "photo.jpg" }, 415, "wrong_type"],
  ];
  for (const [body, ...refusal] of cases) {
    const { status, code } = await person.attempt.post("/media", body);
    assert.deepEqual([status, code], refusal);
  }
  assert.deepEqual(readdirSync(server.settings.MEDIA_DIR), fileNamesBefore);
});

test("an upload that repeats its Idempotency-Key returns the first URL and stores no more files", async () => {
  const [person, bytes] = await Promise.all([signUp(server), jpegBytes()]);
  const sendUpload = () => person.post("/media", fileForm(bytes), { "idempotency-key": "photo-1" });
  const firstReply = await sendUpload();
  const fileNamesBefore = readdirSync(server.settings.MEDIA_DIR);

  assert.deepEqual(await sendUpload(), firstReply);
  assert.deepEqual(readdirSync(server.settings.MEDIA_DIR), fileNamesBefore);
});

test("an Idempotency-Key is refused with another file", async () => {
  const person = await signUp(server);
  const headers = { "idempotency-key": "photo-1" };
  await person.post("/media", fileForm(await jpegBytes(64, 48)), headers);

  assert.equal((await person.attempt.post("/media", fileForm(await jpegBytes(48, 64)), headers)).code, "key_reused");
});

test("a picture of exactly 5 MB is taken", async () => {
  const bytes = Buffer.concat([await jpegBytes()], LIMITS.imageBytes);
  assert.equal((await (await signUp(server)).attempt.post("/media", fileForm(bytes))).status, 201);
});

test("an upload is its owner's alone, except while it is a business's picture", async () => {
  const { owner, path } = await openSalon(server);
  const viewers = [owner, await signUp(server), callerFor(server)];
  const pictureUrl = await uploadPicture(owner);
  const statuses = () => Promise.all(viewers.map(async ({ attempt }) => (await attempt.get(pictureUrl)).status));

  assert.deepEqual(await statuses(), [200, 404, 401]);
  await owner.patch(path, { pictureUrl });
  assert.deepEqual(await statuses(), [200, 200, 200]);
  await owner.patch(path, { pictureUrl: null });
  assert.deepEqual(await statuses(), [200, 404, 401]);
});
