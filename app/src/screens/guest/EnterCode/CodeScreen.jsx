import { displayPhone, isEmail } from "@citrine/core/contact";
import { SIGN_IN_CODE } from "@citrine/core/limits";
import { useState } from "react";

import { Banner, Card, Column, IconDisc, SaveButton, Screen, Text } from "../../../components";
import { useAction, useGateways, useI18n } from "../../../hooks";
import { space } from "../../../theme";
import CodeInput from "./CodeInput";
import Resend from "./Resend";
import { styles } from "./styles";

const { digits, lifeMinutes } = SIGN_IN_CODE;

/** Asks for the code sent to `identifier`. `verifyMutation` is what its RTK Query hook returns; `requestCode` resends. */
const CodeScreen = ({ identifier, requestCode, verifyMutation, onVerified }) => {
  const { t, wordError } = useI18n();
  const { haptics } = useGateways();
  const [verifyCode, { error, reset }] = verifyMutation;
  const [code, setCode] = useState("");
  const byMail = isEmail(identifier);
  const wasWrong = error?.code === "wrong_code";

  const [submitCode, isVerifying] = useAction(async (typed) => {
    const { error: refusal } = await verifyCode({ identifier, code: typed });
    if (refusal) haptics.warning();
    else onVerified?.();
    // After any other failure the code may still be right, so it stays for a retry.
    if (refusal?.code === "wrong_code") setCode("");
  });

  const changeCode = (typed) => {
    if (isVerifying || typed === code) return;
    reset();
    setCode(typed);
    if (typed.length === digits) submitCode(typed);
  };

  const clearCode = () => {
    reset();
    setCode("");
  };

  return (
    <Screen title={t("signIn.code.title")} narrow>
      <Card style={styles.card}>
        <Column centered gap={space.tight}>
          <IconDisc icon={byMail ? "mail-unread-outline" : "chatbubble-ellipses-outline"} size={56} />
          <Text variant="title" centered>
            {t(byMail ? "signIn.code.checkMail" : "signIn.code.checkSms")}
          </Text>
          <Text variant="muted" centered style={styles.address}>
            {t("signIn.code.sentTo", { digits })}
            {"\n"}
            <Text variant="strong">{byMail ? identifier : displayPhone(identifier)}</Text>
          </Text>
        </Column>
        <CodeInput value={code} onChange={changeCode} invalid={wasWrong} />
        {error ? (
          <Banner tone="danger" message={wordError(error)} />
        ) : (
          <Text variant="small" centered>
            {t("signIn.code.lasts", { minutes: lifeMinutes })}
          </Text>
        )}
        <SaveButton
          title={t(error && !wasWrong ? "common.retry" : "common.continue")}
          busy={isVerifying}
          disabled={code.length < digits}
          onPress={() => submitCode(code)}
        />
      </Card>
      <Resend identifier={identifier} requestCode={requestCode} onSent={clearCode} />
    </Screen>
  );
};

export default CodeScreen;
