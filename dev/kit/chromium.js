import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

// The headless shell comes first: the full browser also builds a window and its toolbar for every context.
const CHROMIUM_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser"];

const listCandidatePaths = (name) => process.env.PATH.split(delimiter).map((directory) => join(directory, name));

const executablePath = process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.flatMap(listCandidatePaths).find(existsSync);
if (!executablePath) throw new Error("Chromium is not on PATH. Set CHROMIUM_PATH to its executable.");

/** Playwright's launch options for the system's Chromium. */
export const LAUNCH_OPTIONS = {
  executablePath,
  args: [
    "--disable-gpu",
    "--disable-quic",
    // Otherwise each canvas.toBlob waits seconds for an idle period, which a headless page does not get.
    "--enable-blink-features=NoIdleEncodingForWebTests",
  ],
};

/** Playwright's context options for a phone in Madrid. */
export const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, locale: "en-ES", timezoneId: "Europe/Madrid" };
