import { useController } from "react-hook-form";

import Input from "../../atoms/Input/Input";
import Field from "../Field/Field";

const TextField = ({ form, name, label, hint, fill, ...input }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} fill={fill}>
      <Input
        ref={ref}
        label={label}
        invalid={fieldState.invalid}
        value={String(value ?? "")}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
      />
    </Field>
  );
};

export default TextField;
