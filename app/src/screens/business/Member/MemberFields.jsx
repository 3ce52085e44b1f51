import { useController } from "react-hook-form";

import { Banner, Section, TextField, ToggleRow } from "../../../components";
import { useI18n } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";

const MemberFields = ({ form, services }) => {
  const { t, format } = useI18n();
  const { field } = useController({ control: form.control, name: "serviceIds" });
  const allIds = services.map(({ id }) => id);
  const offered = allIds.filter((id) => field.value.includes(id)).length;
  // Archived services are not on show, and stay as they are.
  const offer = (ids) => (isOn) =>
    field.onChange([...field.value.filter((id) => !ids.includes(id)), ...(isOn ? ids : [])]);

  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t("team.name")}
        hint={t("team.nameHint")}
        icon="person-outline"
        autoCapitalize="words"
      />
      {services.length === 0 ? <Banner message={t("team.noServicesYet")} /> : null}
      <Section title={t("team.services")} aside={t("team.offered", { offered, all: services.length })}>
        {services.length > 2 ? (
          <ToggleRow title={t("team.allServices")} value={offered === services.length} onChange={offer(allIds)} />
        ) : null}
        {services.map(({ id, name, durationMin, price, currency }) => (
          <ToggleRow
            key={id}
            title={name}
            detail={joinDetails(format.duration(durationMin), format.money(price, currency))}
            value={field.value.includes(id)}
            onChange={offer([id])}
          />
        ))}
      </Section>
    </>
  );
};

export default MemberFields;
