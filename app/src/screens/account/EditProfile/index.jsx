import { profileChange } from "@citrine/core/schemas/accounts";

import { useChangeProfileMutation } from "../../../api/account";
import { FormScreen, PictureField, TextField } from "../../../components";
import { useI18n, useSchemaForm, useUser } from "../../../hooks";

const EditProfile = ({ navigation }) => {
  const { t } = useI18n();
  const { displayName, avatarUrl } = useUser();
  const [changeProfile] = useChangeProfileMutation();

  const form = useSchemaForm({
    schema: profileChange,
    defaultValues: { displayName, avatarUrl },
    save: async (changes) => {
      await changeProfile(changes).unwrap();
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t("profile.edit")} form={form}>
      <PictureField form={form} name="avatarUrl" owner={displayName} />
      <TextField
        form={form}
        name="displayName"
        label={t("profile.name")}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
    </FormScreen>
  );
};

export default EditProfile;
