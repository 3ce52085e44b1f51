import { Directory, File, Paths } from "expo-file-system";

// The document directory, because the OS may empty the cache directory where the picker writes.
const openDirectory = () => {
  const directory = new Directory(Paths.document, "drafts");
  directory.create({ idempotent: true });
  return directory;
};

/**
 * Persistent copies of the photos of post drafts. All async:
 * save(fileName, sourceUri), getUri(fileName) → uri, listFileNames() → [fileName], remove(fileName).
 * Store the `fileName`, not the uri: iOS moves the app's directory on each update.
 */
export const draftPhotos = {
  save: async (fileName, sourceUri) => new File(sourceUri).copy(new File(openDirectory(), fileName)),
  getUri: async (fileName) => new File(openDirectory(), fileName).uri,
  listFileNames: async () =>
    openDirectory()
      .list()
      .map(({ name }) => name),
  remove: async (fileName) => new File(openDirectory(), fileName).delete(),
};
