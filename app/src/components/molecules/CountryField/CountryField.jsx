import { useController } from "react-hook-form";

import CountryPicker from "../CountryPicker/CountryPicker";

/** A CountryPicker for one of a form's fields. */
const CountryField = ({ form, name, ...picker }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  return <CountryPicker value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...picker} />;
};

export default CountryField;
