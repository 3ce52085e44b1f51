import { useFormState } from "react-hook-form";

import { useDiscardGuard } from "../../../hooks";
import FormSubmit from "../FormSubmit/FormSubmit";
import Screen from "../Screen/Screen";

/** A screen for a `useSchemaForm`. It asks before changes are discarded; `save` itself may navigate away freely. */
const FormScreen = ({ form, saveTitle, ...screen }) => {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useDiscardGuard(isDirty && !isSubmitting);
  return <Screen narrow footer={<FormSubmit form={form} title={saveTitle} />} {...screen} />;
};

export default FormScreen;
