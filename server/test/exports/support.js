import Papa from "papaparse";

const JUNE = { from: "2027-06-01", to: "2027-06-30" };

export const downloadCsv = async ({ owner, path }, name, range = JUNE) =>
  String(await owner.get(`${path}/${name}.csv?${new URLSearchParams(range)}`));

/** The rows of an export, as objects keyed by heading. */
export const downloadRows = async (salon, name, range) =>
  Papa.parse(await downloadCsv(salon, name, range), { header: true, skipEmptyLines: true }).data;
