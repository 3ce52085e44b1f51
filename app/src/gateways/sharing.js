import { File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { Share } from "react-native";

/**
 * async shareFile({name, mimeType, bytes | text}) offers a file in the system's share sheet
 * async shareLink({url, message}) does the same for a link
 * Closing the sheet is no failure.
 */
export const sharing = {
  async shareFile({ name, mimeType, bytes, text }) {
    // It stays in the cache, since Android's receiving app may read it after the sheet has closed.
    const file = new File(Paths.cache, name.replace(/[^\p{L}\p{N}.]+/gu, "-"));
    file.create({ overwrite: true });
    file.write(bytes ?? text);
    await Sharing.shareAsync(file.uri, { mimeType });
  },
  async shareLink({ url, message }) {
    // Android ignores a separate `url`.
    await Share.share({ message: `${message}\n${url}` });
  },
};
