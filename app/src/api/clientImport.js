import { api } from "./api";
import { upload } from "./http";

const sendList =
  (preview) =>
  async ({ businessId, file, ...choices }, { extra }, _options, send) =>
    send(
      upload(`/businesses/${businessId}/clients/import`, await extra.gateways.files.formPart(file), {
        ...choices,
        preview,
      }),
    );

export const { useImportPreviewQuery, useImportClientsMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    importPreview: build.query({ queryFn: sendList(true), keepUnusedDataFor: 0 }),
    importClients: build.mutation({ queryFn: sendList(false), invalidatesTags: ["Clients"] }),
  }),
});
