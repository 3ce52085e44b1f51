import { createSlice } from "@reduxjs/toolkit";

const PROMPTED_STORAGE_KEY = "notificationPermissionPrompted";

// "granted", "requestable" or "denied"; null until it has been read.
const notificationPermission = createSlice({
  name: "notificationPermission",
  initialState: null,
  reducers: { permissionRead: (_state, { payload: permission }) => permission },
});

export const selectNotificationPermission = notificationPermission.selectSlice;
export default notificationPermission;

export const refreshNotificationPermission =
  () =>
  async (dispatch, _getState, { gateways: { notifier, storage } }) => {
    const [permission, wasPrompted] = await Promise.all([notifier.getPermission(), storage.read(PROMPTED_STORAGE_KEY)]);
    // Android would allow a second prompt, but one refusal is treated as the user's answer.
    const wasRefused = permission === "requestable" && wasPrompted;
    dispatch(notificationPermission.actions.permissionRead(wasRefused ? "denied" : permission));
  };

export const requestNotificationPermission =
  () =>
  async (dispatch, _getState, { gateways: { notifier, storage } }) => {
    await notifier.requestPermission();
    await storage.write(PROMPTED_STORAGE_KEY, true);
    await dispatch(refreshNotificationPermission());
  };
