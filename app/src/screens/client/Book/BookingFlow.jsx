import { dateIn } from "@citrine/core/time";
import { useState } from "react";
import { useFormState } from "react-hook-form";

import { Banner } from "../../../components";
import { useDiscardGuard, useI18n, useReportError } from "../../../hooks";
import ConfirmStep from "./ConfirmStep";
import MemberStep from "./MemberStep";
import ServiceStep from "./ServiceStep";
import TimeStep from "./TimeStep";
import { useBookingForm } from "./useBookingForm";
import { useChoices } from "./useChoices";
import { useLook } from "./useLook";
import { useTrail } from "./useTrail";
import VisitCard from "./VisitCard";

const STEPS = ["service", "member", "time", "confirm"];

const firstOpenStep = ({ visit, lostService, member, wantsAnyone }) => {
  if (!visit || lostService) return "service";
  return member || wantsAnyone ? "time" : "member";
};

const BookingFlow = ({ params, business, services, team }) => {
  const { t } = useI18n();
  const reportError = useReportError();
  const choices = useChoices({ params, services, team });
  const { visit, member, candidates, request } = choices;
  const trail = useTrail(firstOpenStep(choices));
  const [{ date, slot, refusal }, setTime] = useState({ date: params.date });

  const look = useLook(params);

  const form = useBookingForm({
    request: { ...request, ...look.request, start: slot?.start },
    onTimeGone: (error) => {
      setTime({ date, refusal: reportError(error) });
      trail.back();
    },
    onLookUnavailable: look.discardLook,
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useDiscardGuard(trail.isFirst && isDirty && !isSubmitting);

  // The business may withdraw a service at any step.
  const step = firstOpenStep(choices) === "service" ? "service" : trail.step;
  if (step !== trail.step) trail.restart(step);

  const header = {
    title: t(`book.steps.${step}`),
    subtitle: business.name,
    progress: { step: STEPS.indexOf(step) + 1, steps: STEPS.length },
  };

  if (step === "service") {
    const next = () => {
      choices.forgetLostServices();
      const paramsSayWho = trail.isFirst && (params.staffId ?? params.date) && (member || choices.wantsAnyone);
      trail.go(paramsSayWho || candidates.length === 1 ? "time" : "member");
    };
    return <ServiceStep header={header} business={business} services={services} choices={choices} onDone={next} />;
  }
  if (step === "member") return <MemberStep header={header} choices={choices} onDone={() => trail.go("time")} />;
  if (step === "confirm") {
    return (
      <ConfirmStep
        header={header}
        business={business}
        choices={choices}
        slot={slot}
        lookPhotoUrl={look.photoUrl}
        form={form}
      />
    );
  }

  const pickTime = (picked) => {
    setTime({ date: dateIn(business.timezone, picked.start), slot: picked });
    trail.go("confirm");
  };
  return (
    <TimeStep
      header={header}
      search={{ businessId: business.id, ...request }}
      timezone={business.timezone}
      phone={business.phone}
      preferredDate={date}
      chosenStart={slot?.start}
      onPick={pickTime}
    >
      {refusal ? <Banner tone="danger" title={refusal} message={t("book.chooseAnother")} /> : null}
      <VisitCard
        {...visit}
        currency={business.currency}
        staffName={member?.name}
        onPress={services.length > 1 || candidates.length > 1 ? () => trail.go("service") : undefined}
      />
    </TimeStep>
  );
};

export default BookingFlow;
