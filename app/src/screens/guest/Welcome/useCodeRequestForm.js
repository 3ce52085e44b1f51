import { codeRequest } from "@citrine/core/schemas/accounts";

import { useDeviceCountry, useI18n, useSchemaForm } from "../../../hooks";

/** The form of `IdentifierFields`. Submitting calls the `requestCode` mutation, then `onSent(identifier)`. */
export const useCodeRequestForm = (requestCode, onSent) => {
  const { locale } = useI18n();
  return useSchemaForm({
    schema: codeRequest,
    defaultValues: { identifier: "", country: useDeviceCountry() },
    save: async ({ identifier }) => {
      const { error } = await requestCode({ identifier, locale });
      // A user who went back and submitted again can still use the code that was just sent.
      if (error && error.code !== "code_just_sent") throw error;
      onSent(identifier);
    },
  });
};
