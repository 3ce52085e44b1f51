import { useFormState } from "react-hook-form";

import { usePictureUpload } from "../../../api/media";
import { useI18n } from "../../../hooks";
import Banner from "../Banner/Banner";
import SaveButton from "../SaveButton/SaveButton";

/** The button that submits a `useSchemaForm`, under the reason why the last try failed. */
const FormSubmit = ({ form, title, ...props }) => {
  const { t } = useI18n();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const [, picture] = usePictureUpload();
  return (
    <>
      {errors.root ? <Banner tone="danger" message={errors.root.message} /> : null}
      <SaveButton
        title={title ?? t("common.save")}
        busy={isSubmitting}
        disabled={picture.isLoading}
        onPress={form.submit}
        {...props}
      />
    </>
  );
};

export default FormSubmit;
