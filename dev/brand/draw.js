// Writes the app's logo, icons and splash image: node dev/brand/draw.js
import { fileURLToPath } from "node:url";

import sharp from "sharp";

import { colourMark, whiteMark } from "./mark.js";

const GROUND = `
  <linearGradient id="ground" x2="1" y2="1">
    <stop stop-color="#455cb0"/><stop offset="1" stop-color="#0f6c95"/>
  </linearGradient>
  <rect x="-100" y="-100" width="200" height="200" fill="url(#ground)"/>`;

// `share` is how much of the picture's width the mark takes. Android crops adaptive icons to a circle 61% wide.
const PICTURES = {
  "logo.png": { size: 384, mark: colourMark, share: 1 },
  "icon.png": { size: 1024, mark: colourMark, share: 0.62, ground: GROUND },
  "adaptive-background.png": { size: 432, ground: GROUND },
  "adaptive-icon.png": { size: 1024, mark: colourMark, share: 0.42 },
  "monochrome-icon.png": { size: 1024, mark: whiteMark, share: 0.42 },
  "splash.png": { size: 1024, mark: colourMark, share: 0.8 },
  "notification-icon.png": { size: 96, mark: whiteMark, share: 0.9 },
  "favicon.png": { size: 64, mark: colourMark, share: 1 },
};

for (const [name, { size, mark = "", share = 1, ground = "" }] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-100 -100 200 200">
    ${ground}<g transform="scale(${share})">${mark}</g>
  </svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  if (ground) picture.removeAlpha();
  await picture
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(fileURLToPath(new URL(`../../app/src/assets/${name}`, import.meta.url)));
}
