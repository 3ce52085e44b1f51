import { api } from "./api";

const UPLOAD_TIMEOUT_MS = 120_000;

/** The request that uploads an image from the images gateway. */
export const uploadRequest = async (images, image) => {
  const data = new FormData();
  data.append("file", await images.formPart(image));
  return {
    method: "POST",
    url: "/media",
    data,
    headers: { "Content-Type": "multipart/form-data" },
    timeout: UPLOAD_TIMEOUT_MS,
  };
};

export const { useUploadImageMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadImage: build.mutation({
      queryFn: async (image, { extra }, _options, send) => send(await uploadRequest(extra.gateways.images, image)),
    }),
  }),
});

/** The upload of a form's picture. All callers share its state, so the form's button can wait for it. */
export const usePictureUpload = () => useUploadImageMutation({ fixedCacheKey: "form picture" });
