import { api } from "./api";
import { get } from "./http";

const DOWNLOAD_TIMEOUT_MS = 120_000;

// Read as text, a file would lose its byte-order mark. A refusal arrives as bytes too.
const AS_FILE = {
  responseType: "arraybuffer",
  timeout: DOWNLOAD_TIMEOUT_MS,
  transformResponse: (buffer, headers, status) => {
    const bytes = new Uint8Array(buffer);
    const mimeType = headers["content-type"]?.split(";")[0];
    const isRefusal = status >= 400 && mimeType === "application/json";
    return isRefusal ? JSON.parse(new TextDecoder().decode(bytes)) : { mimeType, bytes };
  },
};

export const { useShareDownloadMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    shareDownload: build.mutation({
      queryFn: async ({ path, params, name }, { extra }, _options, send) => {
        const { data, error } = await send({ ...get(path, params), ...AS_FILE });
        if (error) return { error };
        await extra.gateways.sharing.shareFile({ name, ...data });
        return { data: null };
      },
    }),
  }),
});
