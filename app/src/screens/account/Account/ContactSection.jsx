import { displayPhone } from "@citrine/core/contact";
import { useNavigation } from "@react-navigation/native";

import { useSignInMethodsQuery } from "../../../api/account";
import { ListRow, RetryBanner, Section } from "../../../components";
import { useI18n, useUser } from "../../../hooks";

const ContactSection = () => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { email, phone } = useUser();
  const methodsQuery = useSignInMethodsQuery();
  const canSendSms = methodsQuery.data?.sms;

  return (
    <>
      <Section title={t("account.signInWith")}>
        <ListRow
          icon="mail-outline"
          title={t(email ? "account.email.change" : "account.email.add")}
          detail={email ?? t("account.addHint")}
          onPress={() => navigation.navigate("ChangeContact", { method: "email" })}
        />
        {canSendSms ? (
          <ListRow
            icon="phone-portrait-outline"
            title={t(phone ? "account.phone.change" : "account.phone.add")}
            detail={phone ? displayPhone(phone) : t("account.addHint")}
            onPress={() => navigation.navigate("ChangeContact", { method: "phone" })}
          />
        ) : null}
        {!canSendSms && phone ? (
          <ListRow icon="phone-portrait-outline" title={t("signIn.phone.label")} detail={displayPhone(phone)} />
        ) : null}
      </Section>
      <RetryBanner query={methodsQuery} title={t("signIn.methodsFailed")} />
    </>
  );
};

export default ContactSection;
