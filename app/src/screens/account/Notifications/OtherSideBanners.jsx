import { paths } from "@citrine/core/paths";
import { CLIENT_SIDE } from "@citrine/core/sides";
import { useDispatch } from "react-redux";

import { useUnreadNoticesQuery } from "../../../api/notifications";
import { Banner } from "../../../components";
import { useI18n, useSideId, useUser } from "../../../hooks";
import { openPathOnSide } from "../../../store/unsavedForms";

/** One banner for each other side of the app that has unread notices. */
const OtherSideBanners = () => {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const currentSideId = useSideId();
  const { workplaces } = useUser();
  const countBySide = useUnreadNoticesQuery().data?.countBySide ?? {};
  const sides = [{ sideId: CLIENT_SIDE }, ...workplaces.map(({ businessId, name }) => ({ sideId: businessId, name }))];

  const openInbox = (sideId) => dispatch(openPathOnSide({ sideId, path: paths.notifications() }));

  return sides
    .filter(({ sideId }) => sideId !== currentSideId && countBySide[sideId] > 0)
    .map(({ sideId, name }) => (
      <Banner
        key={sideId}
        icon="swap-horizontal"
        title={t(name ? "notifications.unreadAtWorkplace" : "notifications.unreadAsClient", {
          name,
          count: countBySide[sideId],
        })}
        onPress={() => openInbox(sideId)}
      />
    ));
};

export default OtherSideBanners;
