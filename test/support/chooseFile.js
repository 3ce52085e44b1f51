import { tap } from "./locators.js";

/** Taps the button that opens the file picker, and picks a file with this content. */
export const chooseFile = async (page, buttonName, name, content) => {
  const [picker] = await Promise.all([page.waitForEvent("filechooser"), tap(page, buttonName)]);
  await picker.setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
};
