import { createSlice } from "@reduxjs/toolkit";

import { del, sendRequest } from "../api/http";
import { selectToken, signedOut } from "./session";

// Erasing a large business can take longer than the default timeout.
const DELETION_TIMEOUT_MS = 120_000;

// True from the account's deletion until the Welcome screen has shown its confirmation.
const accountDeletion = createSlice({
  name: "accountDeletion",
  initialState: false,
  reducers: { accountDeleted: () => true, deletionNoticeShown: () => false },
});

export const { accountDeleted, deletionNoticeShown } = accountDeletion.actions;
export const selectIsDeletionNoticeDue = accountDeletion.selectSlice;

/**
 * A thunk that rejects with the API's error. It is not an RTK Query mutation: the server closes the socket before it
 * replies, which signs the device out, and signing out aborts every mutation.
 */
export const deleteAccount = () => async (dispatch, getState, extra) => {
  const { error } = await sendRequest({ ...del("/me"), timeout: DELETION_TIMEOUT_MS }, { dispatch, getState, extra });
  if (error) throw error;
  if (selectToken(getState())) dispatch(signedOut());
  dispatch(accountDeleted());
};

export default accountDeletion;
