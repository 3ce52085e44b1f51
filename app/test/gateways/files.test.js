import { getDocumentAsync } from "expo-document-picker";

import { files } from "../../src/gateways/files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const LIST = { uri: "file:///cache/1.csv", name: "clientèle.csv" };
const pickOfSize = (size) => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...LIST, size }] });
  return files.pick({ mostBytes: 1000 });
};

test("gives the chosen file, ready to upload", async () => {
  const file = await pickOfSize(1000);
  expect(file).toEqual(LIST);
  expect(files.formPart(file)).toEqual({ uri: LIST.uri, name: "file", type: "application/octet-stream" });
});

test("refuses a file that is too large, and leaves one of unknown size to the server", async () => {
  await expect(pickOfSize(1001)).rejects.toMatchObject({ code: "too_large" });
  expect(await pickOfSize(undefined)).toEqual(LIST);
});

test("gives nothing when the picker is closed", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick({ mostBytes: 1000 })).toBeNull();
});

test("passes on a failure to copy the file", async () => {
  getDocumentAsync.mockRejectedValue(new Error("Failed to read the selected document"));
  await expect(files.pick({ mostBytes: 1000 })).rejects.toThrow("Failed to read");
});
