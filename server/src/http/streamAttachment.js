import { pipeline } from "node:stream/promises";

/** A route's reply: streams `chunks`, an async iterable of strings or bytes, as a download named `fileName`. */
export const streamAttachment = (fileName, chunks) => (response) =>
  pipeline(chunks, response.attachment(fileName)).catch((error) => {
    // A download aborted by the client is not a server error.
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  });
