import { useEffect } from "react";
import { AppState } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { accountApi } from "../api/account";
import { useRemindersQuery, useUnreadNoticesQuery } from "../api/notifications";
import { useGateways, useWorkplace } from "../hooks";
import { selectClock } from "../store/connection";
import { requestNotificationPermission, selectNotificationPermission } from "../store/notificationPermission";
import { selectUser } from "../store/session";
import { reconcileReminders } from "./localReminders";
import { advanceLastAlertedAt } from "./showNotice";

const registerDevice =
  () =>
  async (dispatch, getState, { gateways, push }) => {
    const pushToken = await push.register();
    const user = selectUser(getState());
    if (user && user.pushToken !== pushToken) {
      dispatch(accountApi.endpoints.changeProfile.initiate({ pushToken }, { track: false }));
    }
    await gateways.backgroundTask.register();
  };

const syncReminders =
  (reminders) =>
  (_dispatch, getState, { gateways }) =>
    reconcileReminders(gateways, reminders, Date.now() + selectClock(getState()).offset);

/** While a user is signed in, keeps the push token, the permission, the local reminders and the icon badge current. */
export const useNotificationSync = () => {
  const dispatch = useDispatch();
  const { crashReports, notifier, storage } = useGateways();
  const permission = useSelector(selectNotificationPermission);
  const reminders = useRemindersQuery().data?.items;
  const unread = useUnreadNoticesQuery().data;
  // iOS prompts only once, so the prompt waits until there is a booking to be reminded of or a business to run.
  const needsNotifications = Boolean(useWorkplace()) || reminders?.length > 0;

  useEffect(() => {
    dispatch(registerDevice()).catch(crashReports.record);
  }, [crashReports, dispatch]);

  useEffect(() => {
    if (needsNotifications && permission === "requestable")
      dispatch(requestNotificationPermission()).catch(crashReports.record);
  }, [crashReports, dispatch, needsNotifications, permission]);

  // It also runs when `permission` changes, since nothing is scheduled before that is granted.
  useEffect(() => {
    if (reminders) dispatch(syncReminders(reminders)).catch(crashReports.record);
  }, [crashReports, dispatch, permission, reminders]);

  useEffect(() => {
    if (!unread) return;
    notifier.setBadgeCount(unread.count).catch(crashReports.record);
    // In the background the user sees no badge, so those notices are left for the background task to display.
    const isSeen = unread.latestAt && AppState.currentState === "active";
    if (isSeen) advanceLastAlertedAt(storage, unread.latestAt).catch(crashReports.record);
  }, [crashReports, notifier, storage, unread]);
};
