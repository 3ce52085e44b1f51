import { createAction, isAnyOf } from "@reduxjs/toolkit";
import { AppState } from "react-native";

import { api } from "../api/api";
import { i18nFor } from "../i18n/i18n";
import { clearLocalNotifications } from "../notifications/localReminders";
import { openNotice } from "../notifications/openNotice";
import { refreshNotificationPermission } from "./notificationPermission";
import { selectLocale, selectUser, sessionRestored, signedOut } from "./session";

const notificationTapped = createAction("notifications/tapped");

const updateChannelNames = (notifier, locale) => {
  const { t } = i18nFor(locale);
  return notifier.setChannelNames({
    appointment: t("notifications.channels.appointment"),
    business: t("notifications.channels.business"),
    default: t("notifications.channels.default"),
  });
};

/** Connects the PushGateway and the notifier to the store. This part also runs while nobody is signed in. */
export const listenForNotifications = ({ store: { dispatch, getState }, listen, gateways, push }) => {
  const { backgroundTask, crashReports, notifier } = gateways;

  listen({
    actionCreator: notificationTapped,
    effect: async ({ payload: notice }, { cancelActiveListeners, condition }) => {
      cancelActiveListeners();
      // On a cold start the session has yet to be restored, or the user has yet to sign in.
      if (!selectUser(getState())) await condition((_action, state) => Boolean(selectUser(state)));
      dispatch(openNotice(notice));
    },
  });

  listen({
    predicate: (action, state, previousState) =>
      sessionRestored.match(action) || selectLocale(state) !== selectLocale(previousState),
    effect: () => updateChannelNames(notifier, selectLocale(getState())),
  });

  listen({
    predicate: (action, state) => isAnyOf(sessionRestored, signedOut)(action) && !selectUser(state),
    effect: () => Promise.all([clearLocalNotifications(gateways), backgroundTask.unregister()]),
  });

  // The user can change the permission in the system settings while the app is in the background.
  const refreshPermission = () => dispatch(refreshNotificationPermission()).catch(crashReports.record);
  refreshPermission();
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") refreshPermission();
  });

  const unsubscribeFromReceive = push.onReceive(() => dispatch(api.util.invalidateTags(["Notices"])));
  const unsubscribeFromOpen = push.onOpen((notice) => dispatch(notificationTapped(notice)));

  return () => {
    appStateSubscription.remove();
    unsubscribeFromReceive();
    unsubscribeFromOpen();
  };
};
