import { useNavigation } from "@react-navigation/native";

import { Avatar, ListCard } from "../../../components";
import { useI18n } from "../../../hooks";

/** A followed or muted business. It opens the profile, and `children` are its action buttons. */
const AccountCard = ({ account: { businessId, name, pictureUrl, category }, children }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <ListCard
      leading={<Avatar name={name} url={pictureUrl} />}
      title={name}
      detail={t(`categories.${category}`)}
      actions={children}
      onPress={() => navigation.navigate("BusinessProfile", { businessId })}
    />
  );
};

export default AccountCard;
