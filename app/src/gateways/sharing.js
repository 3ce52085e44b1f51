import { File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { Share } from "react-native";

import { SHARED_DIRECTORY_NAME } from "./temporaryFiles";

// It stays in the cache until sign-out, since Android's receiving app may read it after the sheet has closed.
const createSharedFile = (name) => {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, name.replace(/[^\p{L}\p{N}.]+/gu, "-"));
  file.create({ intermediates: true, overwrite: true });
  return file;
};

/**
 * async shareFile({name, mimeType, bytes | text}) offers a file in the system's share sheet
 * async shareRemoteFile({name, mimeType, url, headers}) first downloads it to the disk, so it need not fit in memory.
 *   It throws {code: "unreachable"} when the download fails.
 * async shareLink({url, message}) offers a link
 * Closing the sheet is no failure.
 */
export const sharing = {
  async shareFile({ name, mimeType, bytes, text }) {
    const file = createSharedFile(name);
    file.write(bytes ?? text);
    await Sharing.shareAsync(file.uri, { mimeType });
  },
  async shareRemoteFile({ name, mimeType, url, headers }) {
    const file = createSharedFile(name);
    await File.downloadFileAsync(url, file, { headers, idempotent: true }).catch((cause) => {
      throw Object.assign(new Error(`The download of ${name} failed.`, { cause }), { code: "unreachable" });
    });
    await Sharing.shareAsync(file.uri, { mimeType });
  },
  async shareLink({ url, message }) {
    // Android ignores a separate `url`.
    await Share.share({ message: `${message}\n${url}` });
  },
};
