import { createSlice } from "@reduxjs/toolkit";

import { api } from "../api/api";
import { selectUser, signedOut, userLoaded } from "./session";

// The business that the user no longer works at, until they have been told.
const leftTeam = createSlice({
  name: "leftTeam",
  initialState: null,
  reducers: { teamLeft: (_state, { payload: workplace }) => workplace, leavingExplained: () => null },
  extraReducers: (cases) => cases.addCase(signedOut, () => null),
});

export const { teamLeft, leavingExplained } = leftTeam.actions;
export const selectLeftTeam = leftTeam.selectSlice;
export default leftTeam;

/** Drops all that the phone has fetched as soon as the user loses a workplace. */
export const forgetLeftTeam = ({ listen }) => {
  listen({
    actionCreator: userLoaded,
    effect: (_action, { dispatch, getState, getOriginalState }) => {
      const [before, after] = [getOriginalState(), getState()].map((state) => selectUser(state)?.workplaces ?? []);
      const lost = before.find(({ staffId }) => !after.some((kept) => kept.staffId === staffId));
      if (!lost) return;
      dispatch(api.util.resetApiState());
      dispatch(teamLeft(lost));
    },
  });
};
