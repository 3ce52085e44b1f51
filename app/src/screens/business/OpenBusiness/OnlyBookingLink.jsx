import { useNavigation } from "@react-navigation/native";

import { useChangeProfileMutation } from "../../../api/account";
import { Button } from "../../../components";
import { useAction, useI18n, useUser } from "../../../hooks";
import { hasBusinessToOpen } from "../../../store/resumeOpening";

/** Lets someone who chose "business" by mistake stop being brought back here. */
const OnlyBookingLink = () => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const user = useUser();
  const [changeProfile] = useChangeProfileMutation();

  const [becomeClient, busy] = useAction(async () => {
    await changeProfile({ role: "client" }).unwrap();
    navigation.goBack();
  });

  if (!hasBusinessToOpen(user)) return null;
  return <Button variant="link" title={t("details.onlyBooking")} busy={busy} onPress={becomeClient} />;
};

export default OnlyBookingLink;
