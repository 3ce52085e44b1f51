import { paths } from "@citrine/core/paths";
import { getStateFromPath } from "@react-navigation/native";

const LINKED_SCREENS = {
  BusinessProfile: paths.business(":businessId"),
  Book: paths.book(":businessId"),
  BookingDetail: paths.booking(":appointmentId"),
  Appointment: paths.appointment(":appointmentId"),
  Post: paths.post(":postId"),
  ClientDetail: paths.client(":clientRecordId"),
  Notifications: paths.notifications(),
  FollowRequests: paths.followRequests(":businessId"),
  OpenBusiness: paths.openBusiness(),
  SetUpBusiness: paths.setUpBusiness(),
  JoinTeam: paths.joinTeam(),
};

/** The `{name, params}` that a path opens, or undefined. Its query string joins the params. */
export const routeOfPath = (path) => getStateFromPath(path, { screens: LINKED_SCREENS })?.routes[0];
