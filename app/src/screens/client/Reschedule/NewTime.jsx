import { offersAll } from "@citrine/core/appointments";
import { wordMoment } from "@citrine/core/notices/wording";
import { dateIn, minutesBetween } from "@citrine/core/time";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useRescheduleMutation } from "../../../api/appointments";
import { useTeamQuery } from "../../../api/team";
import { Banner } from "../../../components";
import { useAction, useI18n, useOverlays } from "../../../hooks";
import TimeStep from "../Book/TimeStep";
import { ANYONE } from "../Book/useChoices";
import VisitCard from "../Book/VisitCard";

const NewTime = ({ booking }) => {
  const { id: appointmentId, businessId, business, serviceId, lines, timezone } = booking;
  const navigation = useNavigation();
  const { t, locale } = useI18n();
  const { choose, confirm, toast } = useOverlays();
  const [reschedule] = useRescheduleMutation();
  const team = useTeamQuery(businessId).currentData?.items ?? [];
  const [staffId, setStaffId] = useState(booking.staffId);

  const serviceIds = lines.map((line) => line.serviceId);
  const others = team.filter((other) => other.id !== booking.staffId && offersAll(other, serviceIds));
  const candidates = [{ id: booking.staffId, name: booking.staffName }, ...others];
  const member = candidates.find(({ id }) => id === staffId);
  const current = wordMoment(locale, booking.start, timezone);

  const chooseMember = async () => {
    const people = [...candidates, { id: ANYONE, name: t("book.anyone") }];
    const options = people.map(({ id, name }) => ({ value: id, title: name }));
    setStaffId((await choose({ title: t("book.steps.member"), options, selected: staffId })) ?? staffId);
  };

  const [moveTo] = useAction(async ({ start }) => {
    if (start === booking.start && staffId === booking.staffId) return navigation.goBack();
    const agreed = await confirm({
      icon: "calendar-outline",
      title: t("bookings.move.title", { when: wordMoment(locale, start, timezone) }),
      message: t("bookings.timeGivenUp", { business: business.name, when: current }),
      yes: t("bookings.move.yes"),
      no: t("bookings.keep"),
    });
    if (!agreed) return;
    await reschedule({ appointmentId, start, staffId: member?.id ?? null }).unwrap();
    toast(t("bookings.move.done"));
    navigation.goBack();
  });

  return (
    <TimeStep
      header={{ title: t("bookings.move.screen"), subtitle: business.name }}
      search={{ businessId, serviceId, staffId: member?.id, moving: appointmentId }}
      timezone={timezone}
      phone={business.phone}
      preferredDate={dateIn(timezone, booking.start)}
      onPick={moveTo}
    >
      <Banner icon="time" message={t("bookings.move.current", { when: current })} />
      <VisitCard
        {...booking}
        durationMin={minutesBetween(booking.start, booking.end)}
        staffName={member?.name}
        onPress={others.length > 0 ? chooseMember : undefined}
      />
    </TimeStep>
  );
};

export default NewTime;
