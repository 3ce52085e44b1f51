import { displayPhone } from "@citrine/core/contact";
import { useState } from "react";

import { useOpenBusinessMutation } from "../../../api/businesses";
import { FormScreen } from "../../../components";
import { useCreate, useDeviceCountry, useI18n, useUser } from "../../../hooks";
import DetailsFields from "../BusinessDetails/DetailsFields";
import { useBusinessForm } from "../BusinessDetails/useBusinessForm";
import { progressAt } from "../SetUpBusiness/progress";
import OnlyBookingLink from "./OnlyBookingLink";
import PinStep from "./PinStep";

const BLANK = { name: "", address: "", pictureUrl: null, category: null, point: null, hideAddress: false };

const OpenBusiness = () => {
  const { t } = useI18n();
  const { phone } = useUser();
  const country = useDeviceCountry();
  const openBusiness = useCreate(useOpenBusinessMutation());
  const [isPinning, setIsPinning] = useState(false);

  const open = (business) =>
    openBusiness(business).catch((error) => {
      // Any field that the server can refuse is among the details.
      if (error.fields) setIsPinning(false);
      throw error;
    });

  const form = useBusinessForm({
    defaultValues: { ...BLANK, country, phone: phone ? displayPhone(phone) : "" },
    save: (business) => (isPinning ? open(business) : setIsPinning(true)),
  });

  if (isPinning) return <PinStep form={form} onBack={() => setIsPinning(false)} />;
  return (
    <FormScreen form={form} title={t("details.open")} progress={progressAt("details")} saveTitle={t("common.continue")}>
      <DetailsFields form={form} />
      <OnlyBookingLink />
    </FormScreen>
  );
};

export default OpenBusiness;
