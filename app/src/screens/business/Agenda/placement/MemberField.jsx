import { offersAll } from "@citrine/core/appointments";
import { useController } from "react-hook-form";

import { Avatar, PickerField, Pill } from "../../../../components";
import { useI18n, useOverlays } from "../../../../hooks";

const STANDING_LOOKS = {
  free: { tone: "success", icon: "checkmark-circle" },
  off: { tone: "warning", icon: "moon" },
  busy: { tone: "danger", icon: "time" },
};

/** Chooses who takes a visit, showing who is free for it. */
const MemberField = ({ form, placement: { team, member, standings }, serviceIds }) => {
  const { t } = useI18n();
  const { choose } = useOverlays();
  const { field, fieldState } = useController({ control: form.control, name: "staffId" });
  const caveatFor = (candidate) => (offersAll(candidate, serviceIds) ? undefined : t("placement.notOffered"));

  const optionFor = (candidate) => {
    const standing = standings[candidate.id];
    return {
      value: candidate.id,
      leading: <Avatar name={candidate.name} url={candidate.avatarUrl} size={36} />,
      title: candidate.name,
      detail: caveatFor(candidate),
      children: standing ? <Pill title={t(`placement.standing.${standing}`)} {...STANDING_LOOKS[standing]} /> : null,
    };
  };

  const pick = async () => {
    const staffId = await choose({ title: t("placement.member"), options: team.map(optionFor), selected: field.value });
    if (staffId) field.onChange(staffId);
  };

  return (
    <PickerField
      icon="people-outline"
      label={t("placement.member")}
      value={member?.name}
      placeholder={t("placement.chooseMember")}
      hint={member && caveatFor(member)}
      error={fieldState.error?.message}
      onPress={pick}
    />
  );
};

export default MemberField;
