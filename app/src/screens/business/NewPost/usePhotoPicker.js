import { PHOTOS_PER_KIND } from "@citrine/core/schemas/showcase";

import { useAction, useGateways } from "../../../hooks";

/** `[addPhotos, isAdding]`, where `addPhotos("library" | "camera")` appends to the form's `photos`. */
export const usePhotoPicker = (form, kind) => {
  const { images } = useGateways();

  return useAction(async (source) => {
    const remainingCount = PHOTOS_PER_KIND[kind] - form.getValues("photos").length;
    const pickedPhotos = await images.pick({ most: remainingCount, camera: source === "camera" });
    if (pickedPhotos.length === 0) return;
    // Read again, because the list can be edited while the new photos are being compressed.
    form.setValue("photos", [...form.getValues("photos"), ...pickedPhotos], {
      shouldDirty: true,
      shouldValidate: true,
    });
  });
};
