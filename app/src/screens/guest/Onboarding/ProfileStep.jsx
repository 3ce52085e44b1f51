import { useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import { usePictureUpload } from "../../../api/media";
import { Button, PictureField, Screen, TextField } from "../../../components";
import { useI18n } from "../../../hooks";
import TermsField from "./TermsField";

const ProfileStep = ({ form, navigation, progress }) => {
  const { t } = useI18n();
  const displayName = useWatch({ control: form.control, name: "displayName" });
  const [, picture] = usePictureUpload();
  const goOn = form.handleSubmit(() => {
    Keyboard.dismiss();
    navigation.navigate("PlaceStep");
  });

  return (
    <Screen
      narrow
      title={t("onboarding.profile.title")}
      progress={progress}
      footer={<Button title={t("common.continue")} disabled={picture.isLoading} onPress={goOn} />}
    >
      <PictureField form={form} name="avatarUrl" owner={displayName} />
      <TextField
        form={form}
        name="displayName"
        label={t("profile.name")}
        hint={t("onboarding.profile.nameHint")}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <TermsField form={form} />
    </Screen>
  );
};

export default ProfileStep;
