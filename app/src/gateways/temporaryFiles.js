import { Directory, Paths } from "expo-file-system";

export const SHARED_DIRECTORY_NAME = "Shared";

// The pickers and the manipulator leave copies in the other three. The rest of the cache holds fonts and crash reports.
const DIRECTORY_NAMES = [SHARED_DIRECTORY_NAME, "DocumentPicker", "ImagePicker", "ImageManipulator"];

/** clear() deletes the cached copies of the files that the user has exported, imported or picked. */
export const temporaryFiles = {
  clear() {
    for (const name of DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
