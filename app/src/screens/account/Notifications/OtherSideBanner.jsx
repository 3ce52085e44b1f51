import { paths } from "@citrine/core/paths";
import { useDispatch } from "react-redux";

import { Banner } from "../../../components";
import { useI18n } from "../../../hooks";
import { openPathOnSide } from "../../../store/unsavedForms";

/** Opens the inbox of `side`, an item of `useOtherUnreadSides`. */
const OtherSideBanner = ({ side: { sideId, name, unreadCount } }) => {
  const { t } = useI18n();
  const dispatch = useDispatch();
  return (
    <Banner
      icon="swap-horizontal"
      title={t(name ? "notifications.unreadAtWorkplace" : "notifications.unreadAsClient", { name, count: unreadCount })}
      onPress={() => dispatch(openPathOnSide({ sideId, path: paths.notifications() }))}
    />
  );
};

export default OtherSideBanner;
