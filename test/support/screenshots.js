import { join } from "node:path";

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../../screenshots");
const LAYOUT_DELAY_MS = 250;

export const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 820, height: 1180 },
  // Last, because a tour continues at this size.
  { width: 390, height: 844 },
];

// A resize can mount more list rows. expo-image downloads each photo before it creates the <img>.
const waitForImages = async (page) => {
  const mediaRequests = (await page.requests()).filter((request) => request.url().includes("/media/"));
  await Promise.allSettled(mediaRequests.map(async (request) => (await request.response())?.finished()));
  await page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const eagerImages = [...document.images].map((image) => Object.assign(image, { loading: "eager" }));
    await Promise.allSettled(eagerImages.map((image) => image.decode()));
  });
};

/** Saves `page` as screenshots/<album>/<width>/<name>.png for each of `viewports`. */
export const saveScreenshots = async (page, { album, name, viewports }) => {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await waitForImages(page);
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, album, String(viewport.width), `${name}.png`) });
  }
};
