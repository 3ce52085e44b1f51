import { tap } from "./locators.js";

/** Taps the button that opens the photo picker, and picks these JPEG buffers. */
export const choosePhotos = async (page, buttonName, buffers) => {
  const [picker] = await Promise.all([page.waitForEvent("filechooser"), tap(page, buttonName)]);
  await picker.setFiles(buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer })));
};
