/** Sets some of a form's fields as if the user had typed them. */
export const fillIn = (form, values) =>
  Object.entries(values).forEach(([name, value]) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true }),
  );
