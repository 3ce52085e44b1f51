import { getDocumentAsync } from "expo-document-picker";

/**
 * async pick({mostBytes}) → {uri, name}, or null when cancelled. It throws {code: "too_large"} past `mostBytes`.
 * formPart(file) → what FormData.append takes
 */
export const files = {
  async pick({ mostBytes }) {
    // Of any type: Android's providers label a CSV in many ways, and a filter would grey it out.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const [{ uri, name, size }] = assets;
    if (size > mostBytes) throw Object.assign(new Error("The file is too large."), { code: "too_large" });
    return { uri, name };
  },

  formPart: ({ uri }) => ({ uri, name: "file", type: "application/octet-stream" }),
};
