import { constants, deflateRawSync } from "node:zlib";

import writeExcelFile from "write-excel-file/node";

const MEGABYTE = 1024 * 1024;

/** An .xlsx file from `{sheetName: rows}`. */
export const workbook = (sheets) =>
  writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

const record = (signature, length, numbers) => {
  const bytes = Buffer.alloc(length + 2);
  bytes.write(signature, "latin1");
  Object.entries(numbers).forEach(([offset, value]) => bytes.writeUInt32LE(value, Number(offset)));
  return bytes.subarray(0, length);
};

/** A small zip whose one sheet unpacks to `megabytes`, and says that it takes `declared`. */
export const swollenWorkbook = (megabytes, declared = megabytes) => {
  const block = deflateRawSync(Buffer.alloc(MEGABYTE, " "), { finishFlush: constants.Z_FULL_FLUSH });
  const data = Buffer.concat([...Array(megabytes).fill(block), deflateRawSync("")]);
  const name = Buffer.from("xl/worksheets/sheet1.xml");
  const size = declared * MEGABYTE;
  const streamedAndDeflated = 0x0008_0008;

  const entry = Buffer.concat([
    record("PK\x03\x04", 30, { 6: streamedAndDeflated, 26: name.length }),
    name,
    data,
    record("PK\x07\x08", 16, { 8: data.length, 12: size }),
  ]);
  const listing = record("PK\x01\x02", 46, { 8: streamedAndDeflated, 20: data.length, 24: size, 28: name.length });
  const end = record("PK\x05\x06", 22, { 8: 0x0001_0001, 12: listing.length + name.length, 16: entry.length });
  return Buffer.concat([entry, listing, name, end]);
};
