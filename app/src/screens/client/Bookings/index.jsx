import { useCallback, useState } from "react";

import { useBookingsInfiniteQuery } from "../../../api/appointments";
import { useWaitlistQuery } from "../../../api/waitlist";
import { EmptyState, PagedList, Screen, Section, Segments } from "../../../components";
import { useI18n } from "../../../hooks";
import BookingCard from "./BookingCard";
import WaitlistRow from "./WaitlistRow";

const Bookings = ({ navigation }) => {
  const { t } = useI18n();
  const [when, setWhen] = useState("upcoming");
  const bookings = useBookingsInfiniteQuery(when);
  const waitlistEntries = useWaitlistQuery().data?.items ?? [];

  const renderBooking = useCallback(
    (booking) => (
      <BookingCard
        booking={booking}
        isPast={when === "past"}
        onPress={() => navigation.navigate("BookingDetail", { appointmentId: booking.id })}
      />
    ),
    [navigation, when],
  );

  const lists = [
    { value: "upcoming", title: t("bookings.upcoming") },
    { value: "past", title: t("bookings.past") },
  ];

  const waitlist = when === "upcoming" && waitlistEntries.length > 0 && (
    <Section title={t("waitlist.title")}>
      {waitlistEntries.map((entry) => (
        <WaitlistRow key={entry.id} entry={entry} />
      ))}
    </Section>
  );

  return (
    <Screen
      title={t("tabs.Bookings")}
      belowTitle={<Segments options={lists} value={when} onChange={setWhen} />}
      scroll={false}
    >
      <PagedList
        query={bookings}
        header={waitlist}
        renderItem={renderBooking}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t(when === "past" ? "bookings.nonePast" : "bookings.noneUpcoming")}
            action={{ title: t("bookings.discover"), onPress: () => navigation.navigate("Discover") }}
          />
        }
      />
    </Screen>
  );
};

export default Bookings;
