import { newService } from "@citrine/core/schemas/businesses";

import { useAddServiceMutation, useChangeServiceMutation } from "../../../api/services";
import { Banner, FormScreen, TextField } from "../../../components";
import { useCreate, useI18n, useSchemaForm } from "../../../hooks";
import ArchiveButton from "./ArchiveButton";
import MinutesField from "./MinutesField";
import Suggestions from "./Suggestions";
import WhoOffersField from "./WhoOffersField";

const USUAL_DURATIONS = [15, 30, 45, 60, 90];
const USUAL_CLEAN_UPS = [0, 5, 10, 15, 30];

/** The form for a `service`, or for a new one. Its other props go to the screen. */
const ServiceEditor = ({ business, services, team, service, onSaved, children, ...screen }) => {
  const { t, format } = useI18n();
  const addService = useCreate(useAddServiceMutation());
  const [changeService] = useChangeServiceMutation();

  const form = useSchemaForm({
    schema: newService,
    defaultValues: {
      name: service?.name ?? "",
      price: service ? format.typedAmount(service.price) : "",
      durationMin: String(service?.durationMin ?? 30),
      bufferMin: String(service?.bufferMin ?? 0),
      staffIds: service?.staffIds ?? team.map(({ id }) => id),
    },
    save: async ({ bufferMin = 0, ...values }) => {
      if (service) await changeService({ serviceId: service.id, bufferMin, ...values }).unwrap();
      else await addService({ businessId: business.id, bufferMin, ...values });
      await onSaved();
    },
  });

  return (
    <FormScreen form={form} {...screen}>
      {children}
      {service?.active === false ? <Banner tone="warning" icon="archive" message={t("services.isArchived")} /> : null}
      {service?.active ? <Banner message={t("services.bookingsStay")} /> : null}
      {service ? null : <Suggestions form={form} category={business.category} services={services} />}
      <TextField form={form} name="name" label={t("services.name")} icon="pricetag-outline" />
      <TextField
        form={form}
        name="price"
        label={t("services.price", { currency: business.currency })}
        icon="cash-outline"
        inputMode="decimal"
        placeholder={format.typedAmount("0.00")}
      />
      <MinutesField
        form={form}
        name="durationMin"
        label={t("services.duration")}
        icon="time-outline"
        usual={USUAL_DURATIONS}
      />
      <MinutesField
        form={form}
        name="bufferMin"
        label={t("services.cleanUp")}
        hint={t("services.cleanUpHint")}
        icon="water-outline"
        usual={USUAL_CLEAN_UPS}
      />
      {team.length > 1 || service?.staffIds.length === 0 ? <WhoOffersField form={form} team={team} /> : null}
      {service ? <ArchiveButton service={service} /> : null}
    </FormScreen>
  );
};

export default ServiceEditor;
