import { screen } from "@testing-library/react-native";

import * as guestScreens from "../src/navigation/screens/guest";
import * as onboardingScreens from "../src/navigation/screens/onboarding";
import * as signedInScreens from "../src/navigation/screens/signedIn";
import * as tabScreens from "../src/navigation/screens/tabs";
import { renderRoute } from "./support/renderRoute";
import { NOW, SALON_RESPONSES, TODAY } from "./support/salonResponses";
import { CLIENT, OWNER } from "./support/users";

const SCREENS = { ...guestScreens, ...onboardingScreens, ...signedInScreens, ...tabScreens };

const [{ businessId, staffId }] = OWNER.workplaces;
const appointmentId = "appointment-1";
const clientRecordId = "client-1";

// `text` is displayed, or `inputValue` fills a field, only once the route has its data. `user` defaults to OWNER.
const ROUTE_CASES = {
  About: { text: "1.0.0" },
  Account: { text: "Add a phone number" },
  AddTimeOff: { params: { staffId }, text: "Lucía" },
  AffectedBookings: { text: "Elena Ruiz" },
  Agenda: { text: "1 booking" },
  AgendaWeek: { params: { staffId, date: TODAY }, text: "Lucía" },
  Appointment: { params: { appointmentId }, text: "Elena Ruiz" },
  AwaitingPayment: { text: "Elena Ruiz" },
  Book: { user: CLIENT, params: { businessId }, text: "€25.00" },
  BookingDetail: { user: CLIENT, params: { appointmentId }, text: "Estudio Alba" },
  Bookings: { user: CLIENT, text: "€25.00" },
  BusinessDetails: { inputValue: "Calle del Pez 12" },
  BusinessPosts: { user: CLIENT, params: { businessId }, text: "Estudio Alba" },
  BusinessProfile: { user: CLIENT, params: { businessId }, text: "Calle del Pez 12" },
  Cash: { text: "€25.00" },
  CashDay: { params: { dayKey: TODAY }, text: "€25.00" },
  CashEntry: { params: { appointmentId }, inputValue: "25" },
  ChangeContact: { params: { method: "phone" }, text: "Spain" },
  ClientDetail: { params: { clientRecordId }, text: "Elena Ruiz" },
  ClientForm: { params: { clientRecordId }, inputValue: "Elena Ruiz" },
  Clients: { text: "Elena Ruiz" },
  CloseCashDay: { params: { dayKey: TODAY }, text: "€25.00" },
  ConfirmContact: { params: { identifier: "new@example.com" }, text: "new@example.com" },
  DeleteAccount: { text: "Estudio Alba" },
  Discover: { user: CLIENT, text: "Estudio Alba" },
  EditProfile: { inputValue: "Elena Ruiz" },
  EnterCode: { user: null, params: { identifier: CLIENT.email }, text: CLIENT.email },
  Export: { params: { dataset: "cash" }, text: "1 Jun" },
  Feed: { user: CLIENT, text: "€25.00" },
  FollowRequests: { params: { businessId }, text: "Nora Gil" },
  Followers: { params: { businessId }, text: "Nora Gil" },
  Following: { user: CLIENT, text: "Estudio Alba" },
  Hours: { params: { staffId }, text: "01:00–12:00" },
  ImportClients: { text: "Choose a file" },
  Insights: { text: "€90.00" },
  JoinTeam: { user: CLIENT, params: { code: "7KQM-X4TB" }, inputValue: "7KQM-X4TB" },
  Manage: { text: "Estudio Alba" },
  ManualBooking: { text: "€25.00" },
  Member: { params: { staffId }, inputValue: "Lucía" },
  MoveAppointment: { params: { appointmentId }, text: "Elena Ruiz" },
  MutedAccounts: { user: CLIENT, text: "Estudio Alba" },
  NewPost: { params: { kind: "post" }, text: "No service" },
  NotificationSettings: { text: OWNER.email },
  Notifications: { user: CLIENT, text: "Tomorrow" },
  Onboarding: { user: { ...CLIENT, displayName: null }, text: "English" },
  OpenBusiness: { user: CLIENT, text: "Spain" },
  PastCashDays: { text: "€25.00" },
  Post: { user: CLIENT, params: { postId: "post-1" }, text: "Estudio Alba" },
  Profile: { user: CLIENT, text: "Elena Ruiz" },
  RepeatAppointment: { params: { appointmentId }, text: "Tue 13 Jul" },
  Requests: { text: "Elena Ruiz" },
  Reschedule: { user: CLIENT, params: { appointmentId }, text: "Morning" },
  ServiceForm: { params: { serviceId: "service-1" }, inputValue: "Cut" },
  Services: { text: "€25.00" },
  SetUpBusiness: { text: "Estudio Alba" },
  Settings: { text: "Elena Ruiz" },
  ShareBusiness: { text: "Estudio Alba" },
  Showcase: { text: "Stories" },
  StoryViewer: { user: CLIENT, params: { businessId, playAll: true }, text: "Estudio Alba" },
  Team: { text: "Lucía" },
  TimeOff: { text: "Lucía" },
  Welcome: { user: null, text: "Send me a code" },
};

/** The strings that are not inside a <Text>. A phone's renderer rejects them, but the test renderer does not. */
const findBareStrings = (node) => {
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : (node.children ?? []).flatMap(findBareStrings);
};

test("every route has a case", () => {
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(Object.keys(SCREENS).sort());
});

test.each(Object.entries(ROUTE_CASES))("%s renders its data inside <Text>", async (routeName, routeCase) => {
  const { user = OWNER, params, text, inputValue } = routeCase;

  const { unansweredRequests } = await renderRoute({
    component: SCREENS[routeName],
    params,
    user,
    now: Date.parse(NOW),
    answers: SALON_RESPONSES,
  });

  expect(unansweredRequests).toEqual([]);
  const [match] = text ? screen.getAllByText(text, { exact: false }) : screen.getAllByDisplayValue(inputValue);
  expect(match).toBeOnTheScreen();
  expect(findBareStrings(screen.toJSON())).toEqual([]);
});
