import { codeRequest } from "@citrine/core/schemas/accounts";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useRequestCodeMutation, useSignInMethodsQuery } from "../../../api/account";
import { Column, CountryField, FormSubmit, Row, Text, TextField, Tile } from "../../../components";
import { useDeviceCountry, useI18n, useSchemaForm } from "../../../hooks";
import { space } from "../../../theme";
import { styles } from "./styles";

const INPUTS = {
  email: { icon: "mail-outline", inputMode: "email", autoComplete: "email", autoCapitalize: "none" },
  phone: { icon: "phone-portrait-outline", inputMode: "tel", autoComplete: "tel" },
};

const SignInForm = () => {
  const { t, locale } = useI18n();
  const navigation = useNavigation();
  const { data: methods } = useSignInMethodsQuery();
  const [requestCode] = useRequestCodeMutation();
  const [method, setMethod] = useState("email");

  const form = useSchemaForm({
    schema: codeRequest,
    defaultValues: { identifier: "", country: useDeviceCountry() },
    save: async ({ identifier }) => {
      const { error } = await requestCode({ identifier, locale });
      // Someone who stepped back and asked again can still use the code that they have just been sent.
      if (error && error.code !== "code_just_sent") throw error;
      navigation.navigate("EnterCode", { identifier });
    },
  });

  const switchTo = (chosen) => {
    if (chosen !== method) form.reset({ ...form.getValues(), identifier: "" });
    setMethod(chosen);
  };

  return (
    <Column gap={space.card}>
      <Column gap={space.hair}>
        <Text role="heading" aria-level={2} variant="title">
          {t("signIn.title")}
        </Text>
        <Text variant="muted">{t("signIn.hint")}</Text>
      </Column>
      {methods?.sms ? (
        <Row role="radiogroup" aria-label={t("signIn.method")}>
          {Object.entries(INPUTS).map(([name, { icon }]) => (
            <Tile
              key={name}
              icon={icon}
              title={t(`signIn.${name}.choice`)}
              selected={name === method}
              onPress={() => switchTo(name)}
              style={styles.method}
            />
          ))}
        </Row>
      ) : null}
      {method === "phone" ? <CountryField form={form} name="country" withCallingCode /> : null}
      <TextField
        // An open keyboard keeps its keys until its field is replaced.
        key={method}
        form={form}
        name="identifier"
        label={t(`signIn.${method}.label`)}
        placeholder={t(`signIn.${method}.placeholder`)}
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        {...INPUTS[method]}
      />
      <FormSubmit form={form} title={t("signIn.send")} />
    </Column>
  );
};

export default SignInForm;
