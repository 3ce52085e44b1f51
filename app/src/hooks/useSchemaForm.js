import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { useAction } from "./useAction";
import { useReportError } from "./useReportError";
import { useUnsavedForm } from "./useUnsavedForm";

/**
 * A react-hook-form checked by one of core's schemas, with `submit()`, which hands the parsed values to `save`.
 * If that throws, what was typed stays: the server's field errors go to their fields, and any other to `errors.root`.
 */
export const useSchemaForm = ({ schema, defaultValues, save }) => {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const reportError = useReportError();
  useUnsavedForm(form.formState.isDirty);

  const showFailure = (error) => {
    const onFields = Object.entries(error?.fields ?? {}).filter(([name]) => form.getValues(name) !== undefined);
    onFields.forEach(([name, message]) => form.setError(name, { message }, { shouldFocus: true }));
    if (onFields.length === 0) form.setError("root", { message: reportError(error) });
  };

  const [submit] = useAction(() =>
    form.handleSubmit((values) => Promise.resolve(values).then(save).catch(showFailure))(),
  );
  return { ...form, submit };
};
