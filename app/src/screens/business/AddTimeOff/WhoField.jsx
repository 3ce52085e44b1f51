import { useController } from "react-hook-form";

import { Avatar, PickerField } from "../../../components";
import { useI18n, useOverlays } from "../../../hooks";

const WhoField = ({ form, team }) => {
  const { t } = useI18n();
  const { choose } = useOverlays();
  const { field, fieldState } = useController({ control: form.control, name: "staffId" });

  const options = [
    { value: null, icon: "storefront-outline", title: t("timeOff.everyone") },
    ...team.map(({ id, name, avatarUrl }) => ({
      value: id,
      leading: <Avatar name={name} url={avatarUrl} size={32} />,
      title: name,
    })),
  ];
  const pick = async () => {
    const staffId = await choose({ title: t("timeOff.who"), options, selected: field.value });
    if (staffId !== undefined) field.onChange(staffId);
  };

  return (
    <PickerField
      icon={field.value ? "person-outline" : "storefront-outline"}
      label={t("timeOff.who")}
      value={options.find(({ value }) => value === field.value)?.title}
      placeholder={t("team.member")}
      error={fieldState.error?.message}
      onPress={pick}
    />
  );
};

export default WhoField;
