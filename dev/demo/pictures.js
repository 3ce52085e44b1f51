// Drawn from Open Peeps (CC0), Fluent Emoji (MIT) and game-icons.net (CC BY 3.0).
import { createRequire } from "node:module";

import { createAvatar } from "@dicebear/core";
import * as openPeeps from "@dicebear/open-peeps";
import sharp from "sharp";

import { fileForm } from "../kit/caller.js";
import { seededRandom } from "../kit/random.js";

const require = createRequire(import.meta.url);

const SIDE = 720;
const GROUNDS = [
  ["#ece6ff", "#c9b8ff"],
  ["#dff0ff", "#b3dbff"],
  ["#fff3d1", "#ffd988"],
  ["#ffe3e3", "#ffbfcf"],
  ["#dffbea", "#a9ebc9"],
];

const portrait = (heads, facialHairProbability) => (random) => {
  const look = {
    seed: String(random.fraction()),
    size: SIDE,
    head: heads.split(" "),
    face: ["smile"],
    facialHair: ["chin", "full", "full2", "goatee1", "moustache1"],
    facialHairProbability,
    accessoriesProbability: 0,
    maskProbability: 0,
  };
  return createAvatar(openPeeps, look).toString();
};

const icon = (collection, names) => (random) => {
  const { icons, width } = require(`@iconify-json/${collection}/icons.json`);
  const { body } = icons[random.pick(names.split(" "))];
  return `<svg x="18%" y="18%" width="64%" height="64%" viewBox="0 0 ${width} ${width}" color="#242a47">${body}</svg>`;
};
const emoji = (names) => icon("fluent-emoji-flat", names);

const SUBJECTS = {
  hair: portrait(
    "bangs bantuKnots bun buns long longBangs longCurly medium2 mediumBangs mediumBangs2 mediumStraight",
    0,
  ),
  barber: portrait("flatTop pomp short1 short2 short3 short4 short5 twists", 60),
  nails: emoji("nail-polish-light nail-polish-medium-light nail-polish-medium nail-polish-medium-dark"),
  beauty: emoji("lotion-bottle hibiscus cherry-blossom woman-in-steamy-room-medium"),
  brows_lashes: emoji("eye sparkles mirror"),
  makeup: emoji("lipstick kiss-mark mirror"),
  tattoo: icon("game-icons", "rose swallow snake wolf-head anchor butterfly lighthouse hummingbird fox-head feather"),
  piercing: emoji("gem-stone ring ear-medium-light"),
  massage: emoji("person-getting-massage-medium lotus candle herb"),
};

/** A JPEG of a category's work, the same for the same seed. */
export const drawPicture = (category, seed) => {
  const random = seededRandom(seed);
  const [from, to] = random.pick(GROUNDS);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
    <linearGradient id="ground" x2="1" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#ground)"/>${SUBJECTS[category](random)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
};

/** Uploads such a picture as `person`, and gives its address. */
export const uploadDrawing = async (person, category, seed) =>
  (await person.post("/media", fileForm(await drawPicture(category, seed)))).url;
