import { File } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { Share } from "react-native";

import { sharing } from "../../src/gateways/sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn(), Paths: { cache: "file:///cache" } }));

const [create, write] = [jest.fn(), jest.fn()];
File.mockImplementation((...segments) => ({ uri: segments.join("/"), create, write }));
File.downloadFileAsync = jest.fn(async () => {});

const NOTE = { name: "note.txt", mimeType: "text/plain", text: "Hola" };
const ARCHIVE = {
  name: "photos.zip",
  mimeType: "application/zip",
  url: "https://api.citrine.test/me/pictures.zip",
  headers: { Authorization: "Bearer token" },
};

test("writes the bytes as they are, over any earlier copy, and shares that file", async () => {
  const bytes = Uint8Array.of(0xef, 0xbb, 0xbf, 0x41);
  await sharing.shareFile({ name: "clients.csv", mimeType: "text/csv", bytes });

  expect(create).toHaveBeenCalledWith({ intermediates: true, overwrite: true });
  expect(write).toHaveBeenCalledWith(bytes);
  expect(Sharing.shareAsync).toHaveBeenCalledWith("file:///cache/Shared/clients.csv", { mimeType: "text/csv" });
});

test("shares text, under a name that cannot leave the cache directory", async () => {
  await sharing.shareFile({ ...NOTE, name: "../Uñas 24/7.txt" });

  expect(write).toHaveBeenCalledWith("Hola");
  expect(File).toHaveBeenCalledWith("file:///cache", "Shared", "..-Uñas-24-7.txt");
});

test("fails without opening the sheet when the file cannot be written", async () => {
  write.mockImplementationOnce(() => {
    throw new Error("No space left");
  });
  await expect(sharing.shareFile(NOTE)).rejects.toThrow("No space left");
  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});

test("fails when the system refuses to share", async () => {
  Sharing.shareAsync.mockRejectedValueOnce(new Error("Not allowed"));
  await expect(sharing.shareFile(NOTE)).rejects.toThrow("Not allowed");
});

test("downloads a remote file with its headers, and shares that file", async () => {
  await sharing.shareRemoteFile(ARCHIVE);

  const uri = "file:///cache/Shared/photos.zip";
  expect(File.downloadFileAsync.mock.lastCall).toMatchObject([ARCHIVE.url, { uri }, { headers: ARCHIVE.headers }]);
  expect(Sharing.shareAsync).toHaveBeenCalledWith(uri, { mimeType: "application/zip" });
});

test("shares nothing when the download fails", async () => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error("Unable to download"));
  await expect(sharing.shareRemoteFile(ARCHIVE)).rejects.toMatchObject({ code: "unreachable" });
  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});

test("shares a link inside its message, and takes a closed sheet calmly", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.dismissedAction });
  await sharing.shareLink({ url: "https://citrine.test/b/1", message: "Estudio Alba" });
  expect(share).toHaveBeenCalledWith({ message: "Estudio Alba\nhttps://citrine.test/b/1" });
});
