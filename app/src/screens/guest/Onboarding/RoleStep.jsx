import { useController } from "react-hook-form";

import { useSignOutMutation } from "../../../api/account";
import { Button, Column, IconDisc, PickerField, Screen, SelectionMark, Text, Tile } from "../../../components";
import { useI18n, useLanguageSwitch } from "../../../hooks";
import { space } from "../../../theme";
import { styles } from "./styles";

const ROLES = {
  client: { icon: "calendar-outline", tone: "warning" },
  business: { icon: "storefront-outline", tone: "success" },
  staff: { icon: "people-outline", tone: "danger" },
};

const RoleTile = ({ role, selected, onPress }) => {
  const { t } = useI18n();
  return (
    <Tile selected={selected} onPress={onPress} style={styles.role}>
      <IconDisc size={48} {...ROLES[role]} />
      <Column fill gap={space.hair}>
        <Text variant="heading">{t(`onboarding.role.${role}.title`)}</Text>
        <Text variant="small">{t(`onboarding.role.${role}.detail`)}</Text>
      </Column>
      <SelectionMark selected={selected} />
    </Tile>
  );
};

const RoleStep = ({ form, navigation, progress }) => {
  const { t } = useI18n();
  const { language, switchLanguage } = useLanguageSwitch();
  const [signOut, { isLoading: isSigningOut }] = useSignOutMutation();
  const { field } = useController({ control: form.control, name: "role" });

  return (
    <Screen
      narrow
      title={t("onboarding.role.title")}
      progress={progress}
      onBack={null}
      footer={<Button title={t("common.continue")} onPress={() => navigation.navigate("ProfileStep")} />}
    >
      <Column gap={space.hair}>
        <Text variant="title">{t("onboarding.role.question")}</Text>
        <Text variant="muted">{t("onboarding.role.hint")}</Text>
      </Column>
      <Column role="radiogroup" aria-label={t("onboarding.role.question")}>
        {Object.keys(ROLES).map((role) => (
          <RoleTile key={role} role={role} selected={role === field.value} onPress={() => field.onChange(role)} />
        ))}
      </Column>
      <PickerField label={t("profile.language")} icon="language-outline" value={language} onPress={switchLanguage} />
      <Column gap={0}>
        <Button variant="link" title={t("onboarding.role.otherAccount")} busy={isSigningOut} onPress={signOut} />
        <Button variant="link" title={t("deleteAccount.title")} onPress={() => navigation.navigate("DeleteAccount")} />
      </Column>
    </Screen>
  );
};

export default RoleStep;
