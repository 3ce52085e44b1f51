import { SIGN_IN_CODE } from "@citrine/core/limits";
import { TextInput, View } from "react-native";

import { Row, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { space } from "../../../theme";
import { styles } from "./styles";

const { digits } = SIGN_IN_CODE;

const digitsIn = (text) => text.replace(/\D/g, "").slice(0, digits);

// A whole code that is pasted or filled in replaces the digits typed before it.
const codeAfter = (before, text) => {
  const added = digitsIn(text.startsWith(before) ? text.slice(before.length) : text);
  return added.length === digits ? added : digitsIn(text);
};

/** A box for each digit, under one unseen text field, so that pasting, autofill and screen readers work as usual. */
const CodeInput = ({ value, onChange, invalid }) => {
  const { t } = useI18n();
  return (
    <View style={styles.code}>
      <Row aria-hidden gap={space.tight}>
        {Array.from({ length: digits }, (_unused, index) => (
          <View key={index} style={[styles.box, index === value.length && styles.next, invalid && styles.invalid]}>
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t("signIn.code.label")}
        aria-invalid={invalid}
        autoComplete="one-time-code"
        inputMode="numeric"
        value={value}
        onChangeText={(text) => onChange(codeAfter(value, text))}
        style={styles.input}
      />
    </View>
  );
};

export default CodeInput;
