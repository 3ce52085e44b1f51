import { access, mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

/** Media store: `save(name, bytes)`, `read(name)` and `remove(name)`, on a folder that all servers share. */
export const createDiskStore = async (folder) => {
  await mkdir(folder, { recursive: true });
  return {
    save: (name, bytes) => writeFile(join(folder, name), bytes, { flush: true }),
    read: (name) => readFile(join(folder, name)),
    // A file counts as gone only while the folder itself is there.
    remove: (name) => access(folder).then(() => rm(join(folder, name), { force: true })),
  };
};
