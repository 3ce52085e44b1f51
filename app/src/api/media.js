import { api } from "./api";
import { upload } from "./http";

/** The request that uploads an image from the images gateway. */
export const uploadRequest = async (images, image) => upload("/media", await images.formPart(image));

export const { useUploadImageMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadImage: build.mutation({
      queryFn: async (image, { extra }, _options, send) => send(await uploadRequest(extra.gateways.images, image)),
    }),
  }),
});

/** The upload of a form's picture. All callers share its state, so the form's button can wait for it. */
export const usePictureUpload = () => useUploadImageMutation({ fixedCacheKey: "form picture" });
