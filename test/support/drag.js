import { expect } from "@playwright/test";

export const getDropPreview = (page) => page.getByTestId("drop-preview");

/** Presses an agenda block until it lifts. Returns `movePointerBy(deltaX, deltaY)`, measured from the press. */
export const pressAndHold = async (block) => {
  const page = block.page();
  await block.hover();
  const { x, y, width, height } = await block.boundingBox();
  await page.mouse.down();
  await expect(getDropPreview(page)).toBeVisible();
  return async (deltaX, deltaY) => {
    const destination = [x + width / 2 + deltaX, y + height / 2 + deltaY];
    // In a browser, the gesture handler reports no update for the one event that leaves the block.
    await page.mouse.move(destination[0] + 1, destination[1]);
    await page.mouse.move(...destination);
  };
};
