import { Directory, File } from "expo-file-system";

import { draftPhotos } from "../../src/gateways/draftPhotos";

jest.mock("expo-file-system", () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  Paths: { document: { uri: "file:///documents" } },
}));

const [createDirectory, listDirectory, copyFile, deleteFile] = [jest.fn(), jest.fn(), jest.fn(), jest.fn()];
const joinUri = (segments) => segments.map((segment) => segment.uri ?? segment).join("/");

Directory.mockImplementation((...segments) => ({
  uri: joinUri(segments),
  create: createDirectory,
  list: listDirectory,
}));
File.mockImplementation((...segments) => {
  const uri = joinUri(segments);
  return { uri, copy: (destination) => copyFile(uri, destination.uri), delete: () => deleteFile(uri) };
});

test("copies a photo from the cache into the document directory", async () => {
  await draftPhotos.save("a.jpg", "file:///cache/picked.jpg");

  expect(createDirectory).toHaveBeenCalledWith({ idempotent: true });
  expect(copyFile).toHaveBeenCalledWith("file:///cache/picked.jpg", "file:///documents/drafts/a.jpg");
});

test("rejects when the copy fails", async () => {
  copyFile.mockRejectedValueOnce(new Error("No space left"));
  await expect(draftPhotos.save("a.jpg", "file:///cache/picked.jpg")).rejects.toThrow("No space left");
});

test("resolves a file name against the current document directory", async () => {
  expect(await draftPhotos.getUri("a.jpg")).toBe("file:///documents/drafts/a.jpg");
});

test("lists the stored file names", async () => {
  listDirectory.mockReturnValueOnce([{ name: "a.jpg" }, { name: "b.jpg" }]);
  expect(await draftPhotos.listFileNames()).toEqual(["a.jpg", "b.jpg"]);
});

test("deletes a stored file", async () => {
  await draftPhotos.remove("a.jpg");
  expect(deleteFile).toHaveBeenCalledWith("file:///documents/drafts/a.jpg");
});
