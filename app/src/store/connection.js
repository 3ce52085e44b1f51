import { createSlice } from "@reduxjs/toolkit";

// Smaller differences are the network's delay, and not worth a render.
const CLOCK_TOLERANCE_MS = 5000;

const connection = createSlice({
  name: "connection",
  initialState: { online: true, clock: { offset: 0, setAt: 0 }, lastResponseAt: null },
  reducers: {
    serverAnswered: (state, { payload: { serverTime, deviceTime } }) => {
      state.online = true;
      if (!serverTime) return;
      state.lastResponseAt = serverTime;
      const offset = serverTime - deviceTime;
      if (Math.abs(offset - state.clock.offset) > CLOCK_TOLERANCE_MS) state.clock = { offset, setAt: deviceTime };
    },
    connectionRestored: (state, { payload: { clock, lastResponseAt } }) => ({ ...state, clock, lastResponseAt }),
    /** Something failed to reach the server; `watchConnection` finds out whether it is really away. */
    connectionDoubted: () => {},
    appResumed: (state, { payload: { deviceTime } }) => {
      state.clock.setAt = deviceTime;
    },
    wentOffline: (state) => {
      state.online = false;
    },
  },
  selectors: {
    selectIsOnline: ({ online }) => online,
    selectClock: ({ clock }) => clock,
    selectLastResponseAt: ({ lastResponseAt }) => lastResponseAt,
  },
});

export const { appResumed, serverAnswered, connectionDoubted, connectionRestored, wentOffline } = connection.actions;
export const { selectIsOnline, selectClock, selectLastResponseAt } = connection.selectors;
export default connection;
