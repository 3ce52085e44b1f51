import { selectToken } from "../store/session";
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

export const { useShareDownloadMutation, useShareLargeDownloadMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    shareDownload: build.mutation({
      queryFn: async ({ path, params, name }, { extra }, _options, send) => {
        const { data, error } = await send({ ...get(path, params), ...AS_FILE });
        if (error) return { error };
        await extra.gateways.sharing.shareFile({ name, ...data });
        return { data: null };
      },
    }),
    shareLargeDownload: build.mutation({
      queryFn: async ({ path, name, mimeType }, { extra: { gateways }, getState }) => {
        const url = `${gateways.config.apiUrl}${path}`;
        const headers = { Authorization: `Bearer ${selectToken(getState())}` };
        try {
          await gateways.sharing.shareRemoteFile({ name, mimeType, url, headers });
          return { data: null };
        } catch (error) {
          if (error.code !== "unreachable") throw error;
          return { error: { code: error.code } };
        }
      },
    }),
  }),
});
