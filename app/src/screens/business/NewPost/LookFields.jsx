import { useController } from "react-hook-form";

import { useServicesQuery } from "../../../api/services";
import { useTeamQuery } from "../../../api/team";
import { PickerField, RetryBanner } from "../../../components";
import { useI18n, useOverlays, useWorkplace } from "../../../hooks";

/** Picks one of `records` by its id, or null for `noneTitle`. It is disabled until `records` have loaded. */
const OptionalPicker = ({ label, noneTitle, records, selectedId, onChange, ...picker }) => {
  const { t } = useI18n();
  const { choose } = useOverlays();
  const selected = records?.find(({ id }) => id === selectedId);
  // A draft can name a service or team member that has been withdrawn since.
  const isWithdrawn = Boolean(records && selectedId && !selected);

  const openMenu = async () => {
    const options = [{ value: null, title: noneTitle }, ...records.map(({ id, name }) => ({ value: id, title: name }))];
    const chosenId = await choose({ title: label, options, selected: selectedId });
    if (chosenId !== undefined && chosenId !== selectedId) onChange(chosenId);
  };

  return (
    <PickerField
      label={label}
      value={isWithdrawn ? t("composer.withdrawn") : selected?.name}
      placeholder={records ? noneTitle : t("composer.notLoaded")}
      disabled={!records}
      onPress={openMenu}
      {...picker}
    />
  );
};

/** The service that the photos show, and who did it, for "Book this look". */
const LookFields = ({ form }) => {
  const { t } = useI18n();
  const { businessId } = useWorkplace();
  const { field: serviceField } = useController({ control: form.control, name: "serviceId" });
  const { field: staffField } = useController({ control: form.control, name: "staffId" });
  const servicesQuery = useServicesQuery(businessId);
  const teamQuery = useTeamQuery(businessId);
  const services = servicesQuery.data?.items.filter(({ active }) => active);
  const team = teamQuery.data?.items;

  const changeService = (serviceId) => {
    serviceField.onChange(serviceId);
    const member = team?.find(({ id }) => id === staffField.value);
    if (!member?.serviceIds.includes(serviceId)) staffField.onChange(null);
  };

  return (
    <>
      <OptionalPicker
        label={t("composer.service")}
        hint={t("composer.serviceHint")}
        icon="pricetag-outline"
        noneTitle={t("composer.noService")}
        records={services}
        selectedId={serviceField.value}
        onChange={changeService}
      />
      <RetryBanner query={servicesQuery} title={t("composer.servicesFailed")} />
      {serviceField.value ? (
        <>
          <OptionalPicker
            label={t("composer.member")}
            icon="person-outline"
            noneTitle={t("composer.noMember")}
            records={team?.filter(({ serviceIds }) => serviceIds.includes(serviceField.value))}
            selectedId={staffField.value}
            onChange={staffField.onChange}
          />
          <RetryBanner query={teamQuery} title={t("composer.teamFailed")} />
        </>
      ) : null}
    </>
  );
};

export default LookFields;
