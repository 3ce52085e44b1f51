import { PHOTOS_PER_KIND } from "@citrine/core/schemas/showcase";
import { useState } from "react";
import { useController } from "react-hook-form";
import { AccessibilityInfo } from "react-native";

import { Card, Field } from "../../../components";
import { useGateways, useI18n, useOverlays } from "../../../hooks";
import PhotoPreview from "./PhotoPreview";
import PhotoSources from "./PhotoSources";
import Thumbnails from "./Thumbnails";

/** The form's `photos`: added from the library or the camera, reordered and removed. */
const PhotosField = ({ form, kind, isAdding, onAdd }) => {
  const { t } = useI18n();
  const { haptics } = useGateways();
  const { choose } = useOverlays();
  const { field, fieldState } = useController({ control: form.control, name: "photos" });
  const [selectedIndex, setSelectedIndex] = useState(0);
  const photos = field.value;

  const chooseSource = async () => {
    const options = [
      { value: "library", icon: "images-outline", title: t("composer.post.library") },
      { value: "camera", icon: "camera-outline", title: t("common.picture.camera") },
    ];
    const source = await choose({ title: t("composer.addPhotos"), options });
    if (source) onAdd(source);
  };

  const moveSelected = (targetIndex) => {
    const reordered = [...photos];
    [reordered[selectedIndex], reordered[targetIndex]] = [photos[targetIndex], photos[selectedIndex]];
    field.onChange(reordered);
    setSelectedIndex(targetIndex);
    haptics.tap();
    AccessibilityInfo.announceForAccessibility(t("posts.photo", { position: targetIndex + 1, total: photos.length }));
  };

  const removeSelected = () => {
    const remainingPhotos = photos.filter((_photo, index) => index !== selectedIndex);
    field.onChange(remainingPhotos);
    setSelectedIndex(Math.max(0, Math.min(selectedIndex, remainingPhotos.length - 1)));
  };

  return (
    <Field error={fieldState.error?.message}>
      {photos.length === 0 ? (
        <PhotoSources kind={kind} isAdding={isAdding} onChoose={onAdd} />
      ) : (
        <Card flush>
          <PhotoPreview photos={photos} index={selectedIndex} onMove={moveSelected} onRemove={removeSelected} />
          {kind === "post" ? (
            <Thumbnails
              photos={photos}
              selectedIndex={selectedIndex}
              canAdd={photos.length < PHOTOS_PER_KIND[kind]}
              isAdding={isAdding}
              onSelect={setSelectedIndex}
              onAdd={chooseSource}
            />
          ) : null}
        </Card>
      )}
    </Field>
  );
};

export default PhotosField;
