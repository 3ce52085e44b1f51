export const SIZES = ["full", "thumb"];

export const fileName = (mediaId, size) => `${mediaId}.${size}.jpg`;

export const removeFiles = ({ mediaStore }, mediaId) =>
  Promise.all(SIZES.map((size) => mediaStore.remove(fileName(mediaId, size))));
