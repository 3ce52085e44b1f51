import { paths } from "@citrine/core/paths";

import { notificationsApi } from "../api/notifications";
import { pathRequested } from "../store/session";

export const hasTargetScreen = ({ targetPath }) => Boolean(targetPath) && targetPath !== paths.notifications();

/** Marks `notice` as read and navigates to its target. */
export const openNotice = (notice) => (dispatch) => {
  if (!notice.read) dispatch(notificationsApi.endpoints.markNoticeRead.initiate(notice.id, { track: false }));
  if (hasTargetScreen(notice)) dispatch(pathRequested(notice.targetPath));
};
