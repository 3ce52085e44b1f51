import { keys } from "./handset.js";

// Cache Storage survives a reload and, unlike localStorage, has room for ten photos.
const openCache = () => caches.open(keys.stored("draftPhotos"));

export const draftPhotos = {
  async save(fileName, sourceUri) {
    const [cache, source] = await Promise.all([openCache(), fetch(sourceUri)]);
    await cache.put(`/${fileName}`, source);
  },
  async getUri(fileName) {
    const response = await (await openCache()).match(`/${fileName}`);
    return URL.createObjectURL(await response.blob());
  },
  async listFileNames() {
    const requests = await (await openCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
  async remove(fileName) {
    await (await openCache()).delete(`/${fileName}`);
  },
};
