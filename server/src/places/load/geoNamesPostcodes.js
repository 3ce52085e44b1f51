import { middlemost } from "../geometry.js";
import { groupBy } from "./rows.js";

const readLine = (line, index) => {
  if (!line.trim()) return [];
  const [country, postcode, name, region, regionCode, , , , , lat, lng] = line.split("\t").map((cell) => cell.trim());
  if (!/^[A-Z]{2}$/.test(country) || !postcode || !(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
    const isTitleRow = index === 0 && /^lat/i.test(lat);
    if (isTitleRow) return [];
    throw new Error(
      `Line ${index + 1} is not a GeoNames postcode. Give the unzipped, tab-separated file, such as DE.txt.`,
    );
  }
  if (!name || !lat || !lng) return [];
  return { country, postcode, name, region, regionCode, lat: Number(lat), lng: Number(lng) };
};

/** One place for each code in the text of a GeoNames postcode file. */
export const geoNamesPostcodes = (text) => {
  const byCode = groupBy(text.split("\n").flatMap(readLine), ({ country, postcode }) => country + postcode);
  return [...byCode.values()].map(middlemost);
};
