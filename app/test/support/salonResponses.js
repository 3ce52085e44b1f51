// The server's responses for one salon with a record in every list. The zeros are deliberate: `count && …` renders one
// outside <Text>, which is an error on a phone.
import { APPOINTMENT, MEMBER } from "./agenda";
import { INSIGHTS } from "./insights";
import { OWNER } from "./users";

export const TODAY = "2027-06-14";
export const NOW = `${TODAY}T08:00:00.000Z`;

const [{ businessId, staffId, name, timezone, currency, country }] = OWNER.workplaces;
const { start, end } = APPOINTMENT;

const business = {
  id: businessId,
  name,
  category: "hair",
  address: "Calle del Pez 12",
  locality: "Madrid",
  phone: "+34910000000",
  point: { lat: 40.4168, lng: -3.7038 },
  country,
  timezone,
  currency,
  bookable: true,
  followerCount: 0,
  followRequestCount: 0,
  ratingCount: 0,
};
const service = { ...APPOINTMENT.lines[0], id: "service-1", bufferMin: 0, currency, active: true, staffIds: [staffId] };
const member = { ...MEMBER, userId: OWNER.id, serviceIds: [service.id] };
const appointment = { ...APPOINTMENT, business, serviceId: service.id, clientRecordId: "client-1", note: "" };
const agenda = { team: [member], items: [appointment], carriedOver: [], requestCount: 0 };
const client = { id: "client-1", name: "Elena Ruiz", notes: "", visitCount: 0, noShowCount: 0, totalSpent: "0.00" };
const follow = { businessId, followerId: "user-2", name, category: "hair", status: "active", createdAt: NOW };
const post = {
  id: "post-1",
  kind: "post",
  authorBusinessId: businessId,
  author: { name },
  mediaUrls: ["https://api.citrine.test/media/1.jpg"],
  aspectRatio: 1,
  caption: "",
  createdAt: NOW,
  look: { ...service, serviceName: service.name },
};
const story = { ...post, id: "story-1", kind: "story", expiresAt: end };
const cashDay = {
  businessId,
  dayKey: TODAY,
  currency,
  closed: false,
  totals: {
    income: "25.00",
    expense: "0.00",
    net: "25.00",
    byMethod: { cash: "25.00", card: "0.00", transfer: "0.00", other: "0.00" },
  },
  entries: [
    { id: "entry-1", dayKey: TODAY, type: "income", method: "cash", amount: "25.00", description: "", createdAt: NOW },
  ],
  closings: [],
  awaitingPayment: { count: 0, amount: "0.00" },
};

const buildPage = (item) => ({ items: [item], nextCursor: null });
const BUSINESS = `GET /businesses/${businessId}`;

export const SALON_RESPONSES = {
  "GET /appointments": buildPage(appointment),
  "GET /appointments/appointment-1": appointment,
  "GET /appointments/appointment-1/series/preview": buildPage({ date: "2027-07-13", start, conflict: null }),
  "GET /auth/methods": { email: true, sms: true },
  "GET /businesses": buildPage({ ...business, distanceKm: 0, nextFreeAt: start }),
  [BUSINESS]: business,
  [`${BUSINESS}/affected-bookings`]: {
    ...buildPage({ ...appointment, reason: "time_off", freeColleagues: [] }),
    total: 1,
  },
  [`${BUSINESS}/agenda`]: agenda,
  [`${BUSINESS}/agenda/week`]: agenda,
  [`${BUSINESS}/availability`]: buildPage({ date: "2027-06-15", open: true, slotCount: 1 }),
  [`${BUSINESS}/awaiting-payment`]: buildPage(appointment),
  [`${BUSINESS}/cash`]: buildPage({ ...cashDay, entryCount: 1, difference: null }),
  [`${BUSINESS}/cash/${TODAY}`]: cashDay,
  [`${BUSINESS}/clients`]: buildPage(client),
  [`${BUSINESS}/followers`]: buildPage({ ...follow, name: "Nora Gil" }),
  [`${BUSINESS}/insights`]: INSIGHTS,
  [`${BUSINESS}/opening`]: {
    weeklyHours: member.weeklyHours,
    opensAt: start,
    closesAt: end,
    bookableServiceIds: [service.id],
  },
  [`${BUSINESS}/posts`]: buildPage(post),
  [`${BUSINESS}/requests`]: buildPage({ ...appointment, status: "pending" }),
  [`${BUSINESS}/services`]: buildPage(service),
  [`${BUSINESS}/staff`]: buildPage(member),
  [`${BUSINESS}/time-off`]: buildPage({ id: "time-off-1", staffId, start, end }),
  "GET /clients/client-1": client,
  "GET /clients/client-1/appointments": buildPage(appointment),
  "GET /countries": buildPage({ code: country, name: "Spain", callingCode: "+34" }),
  "GET /feed": buildPage(post),
  "GET /me/deletion-preview": { upcomingCount: 0, workplaces: [{ businessId, name, isOwner: true, upcomingCount: 0 }] },
  "GET /me/follows": buildPage(follow),
  "GET /me/mutes": buildPage(follow),
  "GET /notifications": buildPage({ id: "notice-1", type: "reminder", title: "Tomorrow", body: "", createdAt: NOW }),
  "GET /notifications/unread": { count: 0, countBySide: {}, latestAt: null },
  "GET /places/at": { locality: "Madrid", country, timezone, currency },
  "GET /posts/post-1": post,
  [`GET /staff/${staffId}`]: member,
  [`GET /staff/${staffId}/slots`]: buildPage({ start, end }),
  "GET /stories": buildPage(story),
  "GET /waitlist": buildPage({ ...appointment, date: "2027-06-16", extraServiceIds: [] }),
};
