import { Button, FormScreen, FormSubmit } from "../../../components";
import { useI18n } from "../../../hooks";
import CaptionField from "./CaptionField";
import LookFields from "./LookFields";
import PhotosField from "./PhotosField";
import { usePhotoPicker } from "./usePhotoPicker";
import { usePostForm } from "./usePostForm";

/** Composes a post or story of `kind`, or edits the draft `draftId`. */
const NewPost = ({ route }) => {
  const { kind, draftId } = route.params;
  const { t } = useI18n();
  const { form, saveForLater } = usePostForm({ kind, draftId });
  const [addPhotos, isAddingPhotos] = usePhotoPicker(form, kind);

  return (
    <FormScreen
      form={form}
      title={t(draftId ? "composer.editDraft" : `composer.${kind}.title`)}
      footer={<FormSubmit form={form} title={t("composer.publish")} disabled={isAddingPhotos} />}
    >
      <PhotosField form={form} kind={kind} isAdding={isAddingPhotos} onAdd={addPhotos} />
      <CaptionField form={form} />
      <LookFields form={form} />
      <Button
        variant="link"
        icon="bookmark-outline"
        title={t("composer.saveDraft")}
        disabled={isAddingPhotos || form.formState.isSubmitting}
        onPress={saveForLater}
      />
    </FormScreen>
  );
};

export default NewPost;
