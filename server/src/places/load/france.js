import { createRequire } from "node:module";

import { keyOfName } from "../keys.js";
import { groupBy } from "./rows.js";

const require = createRequire(import.meta.url);
const communes = require("@etalab/decoupage-administratif/data/communes.json");
const departments = new Map(
  require("@etalab/decoupage-administratif/data/departements.json").map(({ code, nom }) => [code, nom]),
);

// The towns include the arrondissements of Lyon and Marseille, but not these, the 1st to the 20th of Paris.
// prettier-ignore
const PARIS = [
  [48.863, 2.336], [48.868, 2.343], [48.863, 2.36], [48.854, 2.358], [48.844, 2.351],
  [48.849, 2.333], [48.856, 2.312], [48.873, 2.313], [48.877, 2.337], [48.876, 2.361],
  [48.859, 2.38], [48.841, 2.391], [48.828, 2.362], [48.829, 2.327], [48.84, 2.293],
  [48.859, 2.275], [48.887, 2.307], [48.893, 2.348], [48.887, 2.385], [48.863, 2.401],
].map(([lat, lng]) => ({ lat, lng }));

const regionOf = ({ admin2 }) => ({ region: departments.get(admin2) });

const placesOf = ({ nom, departement, population, codesPostaux = [] }, { lat, lng, country = "FR" }) =>
  codesPostaux.map((postcode) => ({
    country,
    postcode,
    name: nom.replace(/ \d+er? Arrondissement$/, ""),
    region: departments.get(departement),
    population,
    lat,
    lng,
  }));

const postcodes = (towns) => {
  const byInseeCode = groupBy(towns, ({ admin4 }) => admin4);
  const byName = groupBy(towns, ({ admin2, keys }) => admin2 + keys[0]);
  const called = (name, department) => byName.get(department + keyOfName(name))?.[0];

  const pointOfCommune = ({ code, nom, departement, anciensCodes = [] }) =>
    called(nom, departement) ?? [code, ...anciensCodes].flatMap((insee) => byInseeCode.get(insee) ?? [])[0];
  const pointOfArrondissement = ({ nom, departement }) => {
    const [, city, number] = /^(\S+) (\d+)/.exec(nom);
    return city === "Paris" ? PARIS[number - 1] : called(`${city} ${number.padStart(2, "0")}`, departement);
  };
  const located = (type, pointOf) =>
    communes.flatMap((commune) => {
      const point = commune.type === type && pointOf(commune);
      return point ? placesOf(commune, point) : [];
    });

  const districts = located("arrondissement-municipal", pointOfArrondissement);
  const districtCodes = new Set(districts.map(({ postcode }) => postcode));
  const others = located("commune-actuelle", pointOfCommune).filter(({ postcode }) => !districtCodes.has(postcode));
  return [...districts, ...others];
};

// GeoNames and phones count the overseas departments as countries.
export const france = { countries: ["FR", "GF", "GP", "MQ", "RE", "YT"], regionOf, postcodes };
