/** Starts counting the taps on `page`. Resolves to a function that reads the count. */
export const startTapCounter = async (page) => {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener("click", () => (window.tapCount += 1), { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
};
