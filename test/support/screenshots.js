import { join } from "node:path";

import { waitForImages } from "./requests.js";

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../../screenshots");
const LAYOUT_DELAY_MS = 250;

export const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 820, height: 1180 },
  // Last, because a tour continues at this size.
  { width: 390, height: 844 },
];

/** Saves `page` as screenshots/<album>/<width>/<name>.png for each of `viewports`. */
export const saveScreenshots = async (page, { album, name, viewports }) => {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await waitForImages(page);
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, album, String(viewport.width), `${name}.png`) });
  }
};
