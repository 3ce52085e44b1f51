import { useState } from "react";

import { useBookingsInfiniteQuery } from "../../../api/appointments";
import { EmptyState, PagedList, Screen, Segments } from "../../../components";
import { useI18n } from "../../../hooks";
import BookingCard from "./BookingCard";

const Bookings = ({ navigation }) => {
  const { t } = useI18n();
  const [when, setWhen] = useState("upcoming");
  const bookings = useBookingsInfiniteQuery(when);

  const lists = [
    { value: "upcoming", title: t("bookings.upcoming") },
    { value: "past", title: t("bookings.past") },
  ];

  return (
    <Screen
      title={t("tabs.Bookings")}
      belowTitle={<Segments options={lists} value={when} onChange={setWhen} />}
      scroll={false}
    >
      <PagedList
        query={bookings}
        renderItem={(booking) => (
          <BookingCard
            booking={booking}
            isPast={when === "past"}
            onPress={() => navigation.navigate("BookingDetail", { appointmentId: booking.id })}
          />
        )}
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
