import { useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import { usePictureUpload } from "../../../api/media";
import { Button, FormSubmit, PictureField, Screen, TextField } from "../../../components";
import { useI18n } from "../../../hooks";
import TermsField from "./TermsField";

const ProfileStep = ({ form, navigation, progress }) => {
  const { t } = useI18n();
  const displayName = useWatch({ control: form.control, name: "displayName" });
  const [, picture] = usePictureUpload();
  const openPlaceStep = form.handleSubmit(() => {
    Keyboard.dismiss();
    navigation.navigate("PlaceStep");
  });
  const footer =
    progress.step === progress.steps ? (
      <FormSubmit form={form} title={t("common.continue")} />
    ) : (
      <Button title={t("common.continue")} disabled={picture.isLoading} onPress={openPlaceStep} />
    );

  return (
    <Screen narrow title={t("onboarding.profile.title")} progress={progress} footer={footer}>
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
