import { isEmail } from "@citrine/core/contact";
import { SIGN_IN_CODE } from "@citrine/core/limits";

import { Button, Column, Text } from "../../../components";
import { useAction, useI18n, useOverlays } from "../../../hooks";
import { useCountdown } from "./useCountdown";

const Resend = ({ identifier, requestCode, onSent }) => {
  const { t, locale } = useI18n();
  const { toast } = useOverlays();
  const [seconds, restart] = useCountdown(SIGN_IN_CODE.resendSeconds);

  const [resend, busy] = useAction(async () => {
    await requestCode({ identifier, locale }).unwrap();
    restart();
    onSent();
    toast(t("signIn.code.resent"));
  });

  if (seconds > 0) {
    return (
      <Text variant="muted" centered>
        {t("signIn.code.resendIn", { seconds })}
      </Text>
    );
  }
  return (
    <Column gap={0}>
      {isEmail(identifier) ? (
        <Text variant="muted" centered>
          {t("signIn.code.checkSpam")}
        </Text>
      ) : null}
      <Button variant="link" icon="refresh" title={t("signIn.code.resend")} busy={busy} onPress={resend} />
    </Column>
  );
};

export default Resend;
