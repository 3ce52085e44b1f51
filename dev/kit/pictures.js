import sharp from "sharp";

import { fileForm } from "./caller.js";

/** A plain picture, as a sharp image that can still be given metadata or a format. */
export const plainImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: "#455cb0" } });

export const jpegBytes = (width, height) => plainImage(width, height).jpeg().toBuffer();

/** Uploads a small JPEG as `person`, and gives its address. */
export const uploadPicture = async (person) => (await person.post("/media", fileForm(await jpegBytes()))).url;

/** Downloads an image as `person`, and gives sharp's metadata of it. */
export const fetchImageMetadata = async (person, url) => sharp(await person.get(url)).metadata();
