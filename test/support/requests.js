import { expect } from "@playwright/test";

/** Waits until every request of `page` that satisfies `predicate` has finished or failed. */
export const waitForResponses = async (page, predicate) => {
  const requests = (await page.requests()).filter(predicate);
  await Promise.allSettled(requests.map(async (request) => (await request.response())?.body()));
};

// Runs in the page. Images are lazy, so one that is hidden or outside the viewport may never load.
const listLoadingImages = () =>
  [...document.images]
    .filter((image) => {
      const { x, y, width, height } = image.getBoundingClientRect();
      return !image.complete && document.elementsFromPoint(x + width / 2, y + height / 2).includes(image);
    })
    .map((image) => image.src);

const waitForRender = (page) =>
  page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));

const getLastRequest = async (page) => (await page.requests()).at(-1);

/** expo-image downloads each photo before it creates the <img>, so this waits for both. */
export const waitForImages = async (page) => {
  // A resize can remount a list, which starts new downloads.
  let lastRequest;
  do {
    lastRequest = await getLastRequest(page);
    await waitForResponses(page, (request) => request.url().includes("/media/"));
    await waitForRender(page);
  } while (lastRequest !== (await getLastRequest(page)));
  await expect.poll(() => page.evaluate(listLoadingImages)).toEqual([]);
};
