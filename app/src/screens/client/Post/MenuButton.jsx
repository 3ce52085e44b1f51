import { IconButton } from "../../../components";
import { useI18n } from "../../../hooks";

/** Opens a `menu` from `useContentMenu`. */
const MenuButton = ({ menu, onDark }) => {
  const { t } = useI18n();
  if (!menu.hasOptions) return null;
  return <IconButton onDark={onDark} icon="ellipsis-horizontal" label={t("posts.options")} onPress={menu.openMenu} />;
};

export default MenuButton;
