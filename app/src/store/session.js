import { CLIENT_SIDE } from "@citrine/core/sides";
import { createSlice } from "@reduxjs/toolkit";

const nobody = { token: null, user: null, side: null };

const session = createSlice({
  name: "session",
  initialState: { ...nobody, restored: false, guestLocale: null, pendingPath: null },
  reducers: {
    sessionRestored: (state, { payload }) => ({ ...state, ...payload, restored: true }),
    signedIn: (state, { payload: { token, user } }) => ({ ...state, token, user }),
    signedOut: (state) => ({
      ...state,
      ...nobody,
      guestLocale: state.user?.locale ?? state.guestLocale,
      pendingPath: null,
    }),
    // An answer can arrive after its account has signed out.
    userLoaded: (state, { payload: user }) => (state.user?.id === user.id ? { ...state, user } : state),
    guestLocaleChosen: (state, { payload: guestLocale }) => ({ ...state, guestLocale }),
    /** Takes CLIENT_SIDE or the id of a business where the user works. */
    sideChosen: (state, { payload: side }) => ({ ...state, side }),
    /** Takes one of core's `paths`, which opens as soon as someone is signed in. */
    pathRequested: (state, { payload: pendingPath }) => ({ ...state, pendingPath }),
    pathOpened: (state) => ({ ...state, pendingPath: null }),
  },
  selectors: {
    selectIsRestored: ({ restored }) => restored,
    selectToken: ({ token }) => token,
    selectUser: ({ user }) => user,
    selectLocale: ({ user, guestLocale }) => user?.locale ?? guestLocale,
    selectPendingPath: ({ pendingPath }) => pendingPath,
    /** The workplace on show, or undefined on the client side. Until a side is chosen, `role` picks it. */
    selectWorkplace: ({ user, side }) => {
      if (side) return user?.workplaces.find(({ businessId }) => businessId === side);
      return user?.role === "client" ? undefined : user?.workplaces[0];
    },
  },
});

export const {
  sessionRestored,
  signedIn,
  signedOut,
  userLoaded,
  guestLocaleChosen,
  sideChosen,
  pathRequested,
  pathOpened,
} = session.actions;
export const { selectIsRestored, selectToken, selectUser, selectLocale, selectPendingPath, selectWorkplace } =
  session.selectors;
export const selectSideId = (state) => selectWorkplace(state)?.businessId ?? CLIENT_SIDE;
export default session;
