import axios, { AxiosError } from "axios";

import { publishDraft } from "../src/api/publishing";
import { createStore } from "../src/store/createStore";
import { draftRemoved, selectDraft, selectDrafts, selectUploadPercent } from "../src/store/drafts";
import { saveDraft } from "../src/store/saveDraft";
import { signedIn, signedOut } from "../src/store/session";
import { fakeGateways } from "./support/fakeGateways";
import { OWNER } from "./support/users";

const OTHER_OWNER = { ...OWNER, id: "user-2" };
const VALUES = {
  kind: "post",
  caption: "Soft layers",
  photos: [{ uri: "file:///cache/1.jpg" }, { uri: "file:///cache/2.jpg" }],
};

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const startStore = async (gateways) => {
  const { store, start } = createStore(gateways);
  start();
  await flushPromises();
  return store;
};

/** A store with one saved draft. `uploadPhoto` and `createPost` are mocks that answer those requests. */
const setUpDraft = async () => {
  const uploadPhoto = jest.fn(async () => ({ url: "https://api.citrine.test/media/1.jpg" }));
  const createPost = jest.fn(async () => ({ id: "post-1" }));
  axios.defaults.adapter = async (request) => {
    const handler = { "/media": uploadPhoto, "/businesses/business-1/posts": createPost }[request.url];
    return handler ? { status: 201, headers: {}, data: await handler(request) } : new Promise(() => {});
  };

  const gateways = fakeGateways(OWNER);
  const store = await startStore(gateways);
  const draftId = await store.dispatch(saveDraft({ businessId: "business-1", values: VALUES }));
  await flushPromises();
  return { gateways, store, draftId, uploadPhoto, createPost };
};

const createRefusal = (code) => new AxiosError("Refused", null, null, null, { data: { error: { code } } });
const getIdempotencyKeys = (createPost) => createPost.mock.calls.map(([{ headers }]) => headers["Idempotency-Key"]);

beforeEach(() => jest.useFakeTimers());

test("progress covers all of a draft's photos", async () => {
  const { store, draftId, uploadPhoto } = await setUpDraft();
  const percentages = [];
  uploadPhoto.mockImplementation(async ({ onUploadProgress }) => {
    onUploadProgress({ progress: 0.5 });
    percentages.push(selectUploadPercent(store.getState(), draftId));
    return { url: "https://api.citrine.test/media/1.jpg" };
  });
  await store.dispatch(publishDraft(draftId));

  expect(percentages).toEqual([25, 75]);
});

test.each([
  ["publishing", publishDraft],
  ["discarding", draftRemoved],
  ["signing out", () => signedOut()],
])("%s deletes the draft and its photo files", async (_name, createAction) => {
  const { gateways, store, draftId } = await setUpDraft();
  expect(await gateways.draftPhotos.listFileNames()).toHaveLength(2);
  await store.dispatch(createAction(draftId));
  await flushPromises();

  expect(await gateways.draftPhotos.listFileNames()).toEqual([]);
  expect((await gateways.storage.read("drafts")) ?? []).toEqual([]);
});

test("a photo removed in an edit is deleted, and the other is kept", async () => {
  const { gateways, store, draftId } = await setUpDraft();
  const [, keptPhoto] = selectDraft(store.getState(), draftId).photos;
  await store.dispatch(saveDraft({ draftId, values: { ...VALUES, photos: [keptPhoto] } }));
  await flushPromises();

  expect(await gateways.draftPhotos.listFileNames()).toEqual([keptPhoto.fileName]);
});

test("another account's stored drafts are deleted instead of restored", async () => {
  const { gateways } = await setUpDraft();
  await gateways.storage.write("session", { user: OTHER_OWNER });
  const store = await startStore(gateways);

  expect(selectDrafts(store.getState())).toEqual([]);
  expect(await gateways.draftPhotos.listFileNames()).toEqual([]);
});

test("an upload stops at sign-out, so nothing is sent as the next account", async () => {
  const { store, draftId, uploadPhoto, createPost } = await setUpDraft();
  uploadPhoto.mockImplementationOnce(async () => {
    store.dispatch(signedOut());
    store.dispatch(signedIn({ token: "other-token", user: OTHER_OWNER }));
    return { url: "https://api.citrine.test/media/1.jpg" };
  });

  await expect(store.dispatch(publishDraft(draftId))).rejects.toMatchObject({ code: "signed_out" });
  expect(uploadPhoto).toHaveBeenCalledTimes(1);
  expect(createPost).not.toHaveBeenCalled();
});

test("an edited draft is sent with the idempotency key of its failed attempt", async () => {
  const { store, draftId, createPost } = await setUpDraft();
  createPost.mockRejectedValueOnce(new AxiosError("Network Error"));
  await expect(store.dispatch(publishDraft(draftId))).rejects.toMatchObject({ code: "unreachable" });
  await store.dispatch(saveDraft({ draftId, values: { ...VALUES, caption: "Edited" } }));
  await store.dispatch(publishDraft(draftId));

  const [firstKey, secondKey] = getIdempotencyKeys(createPost);
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test("after key_reused, the draft is kept and can be published as a separate post", async () => {
  const { store, draftId, createPost } = await setUpDraft();
  createPost.mockRejectedValueOnce(createRefusal("key_reused"));
  await expect(store.dispatch(publishDraft(draftId))).rejects.toMatchObject({ code: "key_reused" });
  await store.dispatch(publishDraft(draftId));

  expect(new Set(getIdempotencyKeys(createPost)).size).toBe(2);
});
