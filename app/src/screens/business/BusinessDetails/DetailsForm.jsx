import { displayPhone } from "@citrine/core/contact";

import { useChangeBusinessMutation } from "../../../api/businesses";
import { FormScreen } from "../../../components";
import { useFinishChange, useI18n, useOverlays } from "../../../hooks";
import DetailsFields from "./DetailsFields";
import PinField from "./PinField";
import RegionFields from "./RegionFields";
import { useBusinessForm } from "./useBusinessForm";

const DetailsForm = ({ business }) => {
  const { t } = useI18n();
  const finish = useFinishChange();
  const { confirm } = useOverlays();
  const [changeBusiness] = useChangeBusinessMutation();
  // The switches live on Manage, and saving here must not set them back.
  const { isPrivate, approveBookings, hideAddress, ...details } = business;

  const askAboutTimeZone = () =>
    confirm({
      tone: "warning",
      icon: "time-outline",
      title: t("details.newZone.title"),
      message: t("details.newZone.message"),
      yes: t("details.newZone.yes"),
      no: t("common.cancel"),
    });

  const form = useBusinessForm({
    defaultValues: { ...details, phone: displayPhone(business.phone) },
    save: async (changes) => {
      if (changes.timezone !== business.timezone && !(await askAboutTimeZone())) return;
      const { affected = [] } = await changeBusiness({ businessId: business.id, ...changes }).unwrap();
      finish({ affected }, t("details.saved"));
    },
  });

  return (
    <FormScreen title={t("details.title")} form={form}>
      <DetailsFields form={form} />
      <PinField form={form} />
      <RegionFields form={form} />
    </FormScreen>
  );
};

export default DetailsForm;
