import { LIMITS } from "@citrine/core/limits";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { images } from "../../src/gateways/images";

jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));
jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const bytesAtQuality = jest.fn();
const crop = jest.fn();

// A photo's name gives its size, as in "4032x3024". A saved file's name adds its quality and format.
const manipulate = (name) => {
  let [width, height] = name.split("x").map(Number);
  const resize = (size) => ({ width, height } = size);
  const saveAsync = async ({ format, compress }) => ({
    uri: `${name}@${compress}.${format}`,
    width,
    height,
    base64: Buffer.alloc(bytesAtQuality(compress)).toString("base64"),
  });
  return {
    resize,
    crop: crop.mockImplementation(resize),
    renderAsync: async () => ({ width, height, saveAsync, release() {} }),
    release() {},
  };
};

const chosen = (...names) => ({ canceled: false, assets: names.map((uri) => ({ uri, width: 0, height: 0 })) });
const choose = (...names) => ImagePicker.launchImageLibraryAsync.mockResolvedValue(chosen(...names));

beforeEach(() => {
  ImageManipulator.manipulate.mockImplementation(manipulate);
  bytesAtQuality.mockReturnValue(900);
});

test("gives JPEGs of at most 2048 px on the long edge, and enlarges none", async () => {
  choose("4032x3024", "3024x4032", "800x600");
  expect(await images.pick({ most: 10 })).toEqual([
    { uri: "4032x3024@0.8.jpeg", width: 2048, height: 1536 },
    { uri: "3024x4032@0.8.jpeg", width: 1536, height: 2048 },
    { uri: "800x600@0.8.jpeg", width: 800, height: 600 },
  ]);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 10 }),
  );
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test("compresses harder when a photo would pass 5 MB", async () => {
  choose("2048x2048");
  bytesAtQuality.mockReturnValueOnce(LIMITS.imageBytes + 1);
  expect(await images.pick()).toMatchObject([{ uri: "2048x2048@0.4.jpeg" }]);
});

test("keeps to the number asked for, even if the picker doesn't", async () => {
  choose("10x10", "20x20", "30x30");
  expect(await images.pick({ most: 2 })).toMatchObject([{ width: 10 }, { width: 20 }]);
});

test("a square is cut from the middle when the picker's editor leaves another shape", async () => {
  choose("4032x3024");
  expect(await images.pick({ square: true })).toMatchObject([{ width: 2048, height: 2048 }]);
  expect(crop).toHaveBeenCalledWith({ originX: 504, originY: 0, width: 3024, height: 3024 });
});

test("cancelling gives no photos", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await images.pick()).toEqual([]);
});

test("takes a photo once the camera is allowed", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(chosen("3024x4032"));
  expect(await images.pick({ camera: true })).toMatchObject([{ width: 1536, height: 2048 }]);
});

test("a refused camera throws denied, and stays shut", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(images.pick({ camera: true })).rejects.toMatchObject({ code: "denied" });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test("a photo that can't be decoded fails the pick", async () => {
  choose("10x10");
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error("Could not load")) });
  await expect(images.pick()).rejects.toThrow("Could not load");
});

test("an image is uploaded as a named JPEG file", () => {
  expect(images.formPart({ uri: "file:///a.jpg", width: 1, height: 1 })).toEqual({
    uri: "file:///a.jpg",
    name: "photo.jpg",
    type: "image/jpeg",
  });
});

test("clearCache deletes downloaded images from memory and disk", async () => {
  await images.clearCache();

  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
