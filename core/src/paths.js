// Where notices and links lead in the app. Given ":name" in place of an id, each gives the app's route pattern.
export const paths = {
  business: (businessId) => `/b/${businessId}`,
  book: (businessId) => `/book/${businessId}`,
  /** The time picker. Without a `staffId` it offers any team member. */
  pickTime: ({ businessId, serviceIds: [serviceId, ...extraServiceIds], staffId, date }) => {
    const query = new URLSearchParams({ serviceId });
    extraServiceIds.forEach((id) => query.append("extraServiceIds", id));
    if (staffId) query.append("staffId", staffId);
    query.append("date", date);
    return `${paths.book(businessId)}?${query}`;
  },
  booking: (appointmentId) => `/bookings/${appointmentId}`,
  appointment: (appointmentId) => `/appointments/${appointmentId}`,
  post: (postId) => `/posts/${postId}`,
  followRequests: (businessId) => `/follow-requests/${businessId}`,
  client: (clientRecordId) => `/clients/${clientRecordId}`,
  notifications: () => "/notifications",
  openBusiness: () => "/open-business",
  setUpBusiness: () => "/set-up-business",
  joinTeam: () => "/join",
};

// Web pages of the server that the app opens in the browser.
export const LEGAL_PATHS = {
  terms: "/terms",
  privacy: "/privacy",
  contact: "/contact",
  deleteAccount: "/delete-account",
};

// Not under /b/, whose links the phone hands to the app.
export const getPosterPath = (businessId) => `/poster/${businessId}`;
