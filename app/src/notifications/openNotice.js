import { paths } from "@citrine/core/paths";
import { getNoticeSideId } from "@citrine/core/sides";

import { notificationsApi } from "../api/notifications";
import { routeOfPath } from "../navigation/links";
import { selectSideId, selectUser } from "../store/session";
import { openPathOnSide } from "../store/unsavedForms";

const { markNoticeRead, markNoticesRead } = notificationsApi.endpoints;

/** False for a notice that leads only to the list, or to a path that this version of the app does not know. */
export const hasTargetScreen = ({ targetPath }) =>
  Boolean(targetPath && targetPath !== paths.notifications() && routeOfPath(targetPath));

/** The local copy of a reminder has no notice `id`, so its notice is found by `reminderId`. */
export const markAsRead =
  ({ id, reminderId, read }) =>
  (dispatch) => {
    if (read) return;
    if (id) dispatch(markNoticeRead.initiate(id, { track: false }));
    else if (reminderId) dispatch(markNoticesRead.initiate({ reminderId }, { track: false }));
  };

/** Marks `notice` as read, switches to its side of the app, and navigates to its target or else to the list. */
export const openNotice = (notice) => (dispatch, getState) => {
  dispatch(markAsRead(notice));
  const sideId = notice.side && getNoticeSideId(notice, selectUser(getState()).workplaces);
  const path = hasTargetScreen(notice) ? notice.targetPath : paths.notifications();
  dispatch(openPathOnSide({ sideId: sideId ?? selectSideId(getState()), path }));
};
