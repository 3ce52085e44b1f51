import { useNavigation } from "@react-navigation/native";

import MenuButton from "../Post/MenuButton";
import { useContentMenu } from "../Post/useContentMenu";

const ProfileMenuButton = ({ business: { id, name, muted } }) => {
  const navigation = useNavigation();
  const menu = useContentMenu({ targetType: "business", targetId: id, businessId: id, name, muted }, navigation.goBack);
  return <MenuButton onDark menu={menu} />;
};

export default ProfileMenuButton;
