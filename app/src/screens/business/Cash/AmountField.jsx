import { Chip, ChipRow, Column, Text, TextField } from "../../../components";
import { useI18n } from "../../../hooks";
import { asTyped } from "./amounts";
import { styles } from "./styles";

/** An amount to type with a comma or a point, or to pick from the `quick` ones. */
const AmountField = ({ form, name, currency, quick = [], ...field }) => {
  const { format } = useI18n();
  const pick = (amount) => form.setValue(name, asTyped(format, amount), { shouldDirty: true, shouldValidate: true });

  return (
    <Column>
      <TextField form={form} name={name} icon="cash-outline" inputMode="decimal" {...field}>
        <Text variant="label" style={styles.currency}>
          {currency}
        </Text>
      </TextField>
      {quick.length > 0 ? (
        <ChipRow>
          {quick.map((amount) => (
            <Chip key={amount} title={format.money(amount, currency)} onPress={() => pick(amount)} />
          ))}
        </ChipRow>
      ) : null}
    </Column>
  );
};

export default AmountField;
