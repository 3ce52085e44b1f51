import { createSlice } from "@reduxjs/toolkit";

// True from the account's deletion until the Welcome screen has shown its confirmation.
const accountDeletion = createSlice({
  name: "accountDeletion",
  initialState: false,
  reducers: { accountDeleted: () => true, deletionNoticeShown: () => false },
});

export const { accountDeleted, deletionNoticeShown } = accountDeletion.actions;
export const selectIsDeletionNoticeDue = accountDeletion.selectSlice;
export default accountDeletion;
