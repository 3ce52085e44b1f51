import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useRequestCodeMutation, useSignInMethodsQuery } from "../../../api/account";
import { Column, FormSubmit, RetryBanner, Row, Text, Tile } from "../../../components";
import { useI18n } from "../../../hooks";
import { space } from "../../../theme";
import IdentifierFields, { INPUTS } from "./IdentifierFields";
import { styles } from "./styles";
import { useCodeRequestForm } from "./useCodeRequestForm";

const SignInForm = () => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const methodsQuery = useSignInMethodsQuery();
  const [requestCode] = useRequestCodeMutation();
  const [method, setMethod] = useState("email");

  const form = useCodeRequestForm(requestCode, (identifier) => navigation.navigate("EnterCode", { identifier }));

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
      <RetryBanner query={methodsQuery} title={t("signIn.methodsFailed")} />
      {methodsQuery.data?.sms ? (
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
      <IdentifierFields form={form} method={method} />
      <FormSubmit form={form} title={t("signIn.send")} />
    </Column>
  );
};

export default SignInForm;
