import { LIMITS } from "@citrine/core/limits";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

const USUAL_QUALITY = 0.8;

const takePhoto = async (options) => {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw Object.assign(new Error("The camera permission was refused."), { code: "denied" });
  return ImagePicker.launchCameraAsync(options);
};

// The manipulator reports no file size, so it is worked out from the base64 text.
const saveJpeg = async (image, compress = USUAL_QUALITY) => {
  const { uri, width, height, base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
  return (base64.length * 3) / 4 <= LIMITS.imageBytes ? { uri, width, height } : saveJpeg(image, compress / 2);
};

const middleSquare = ({ width, height }) => {
  const side = Math.min(width, height);
  return {
    originX: Math.floor((width - side) / 2),
    originY: Math.floor((height - side) / 2),
    width: side,
    height: side,
  };
};

const fitToLimits = async (uri, square) => {
  const context = ImageManipulator.manipulate(uri);
  // The picker may report a size of 0, so the decoded image is measured.
  const original = await context.renderAsync();
  const frame = square ? middleSquare(original) : original;
  const scale = LIMITS.imageEdge / Math.max(frame.width, frame.height);
  if (square) context.crop(frame);
  if (scale < 1) context.resize({ width: Math.round(frame.width * scale), height: Math.round(frame.height * scale) });

  const fitted = await context.renderAsync();
  return saveJpeg(fitted).finally(() => [context, original, fitted].forEach((bitmap) => bitmap.release()));
};

/**
 * async pick({most, square, camera}) → [{uri, width, height}], JPEGs within LIMITS, or [] when cancelled.
 *   It throws {code: "denied"} when the camera is refused.
 * formPart(image) → what FormData.append takes
 * async clearCache() deletes every downloaded image from memory and disk.
 */
export const images = {
  async pick({ most = 1, square = false, camera = false } = {}) {
    const options = { mediaTypes: ["images"], ...(square && most === 1 && { allowsEditing: true, aspect: [1, 1] }) };
    const { canceled, assets } = await (camera
      ? takePhoto(options)
      : ImagePicker.launchImageLibraryAsync({
          ...options,
          allowsMultipleSelection: most > 1,
          orderedSelection: most > 1,
          selectionLimit: most,
        }));
    if (canceled) return [];

    // One at a time, since a decoded photo takes about 50 MB. Older Android pickers ignore the selection limit.
    const picked = [];
    for (const { uri } of assets.slice(0, most)) picked.push(await fitToLimits(uri, square));
    return picked;
  },

  formPart: ({ uri }) => ({ uri, name: "photo.jpg", type: "image/jpeg" }),

  clearCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
};
