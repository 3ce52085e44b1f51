import { hash } from "node:crypto";

/** Choices that are the same for the same seed. */
export const seededRandom = (seed) => {
  let draws = 0;
  const fraction = () => hash("md5", `${seed} ${draws++}`, "buffer").readUInt32BE() / 2 ** 32;
  const below = (count) => Math.floor(fraction() * count);
  return { fraction, below, chance: (odds) => fraction() < odds, pick: (list) => list[below(list.length)] };
};
