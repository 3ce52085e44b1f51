import { useController } from "react-hook-form";

import { usePictureUpload } from "../../../api/media";
import { useAction, useGateways, useI18n, useOverlays } from "../../../hooks";
import { space } from "../../../theme";
import Avatar from "../../atoms/Avatar/Avatar";
import Button from "../../atoms/Button/Button";
import Column from "../../atoms/Column/Column";
import Field from "../Field/Field";

/** Picks and uploads a profile picture, whose address becomes the field's value. `owner` gives the initials. */
const PictureField = ({ form, name, owner, square }) => {
  const { t } = useI18n();
  const { images } = useGateways();
  const { choose } = useOverlays();
  const [upload, { isLoading }] = usePictureUpload();
  const { field, fieldState } = useController({ control: form.control, name });
  const title = t(field.value ? "common.picture.change" : "common.picture.add");

  const [change] = useAction(async () => {
    const source = await choose({
      title,
      options: [
        { value: "library", icon: "images-outline", title: t("common.picture.library") },
        { value: "camera", icon: "camera-outline", title: t("common.picture.camera") },
        field.value && { value: "none", icon: "trash-outline", tone: "danger", title: t("common.picture.remove") },
      ],
    });
    if (source === "none") return field.onChange(null);
    const [image] = source ? await images.pick({ square: true, camera: source === "camera" }) : [];
    if (image) field.onChange((await upload(image).unwrap()).url);
  });

  return (
    <Field error={fieldState.error?.message}>
      <Column centered gap={space.hair}>
        <Avatar name={owner} url={field.value} size={96} square={square} />
        <Button variant="link" icon="camera-outline" title={title} busy={isLoading} onPress={change} />
      </Column>
    </Field>
  );
};

export default PictureField;
