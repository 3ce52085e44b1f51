import { Banner, FormSubmit } from "../../../../components";
import { useI18n } from "../../../../hooks";
import { describeClash } from "./describeClash";

/** The save button of a `usePlacement`, under what is wrong with the time. The server has the last word on a clash. */
const PlacementSubmit = ({ form, placement: { member, standings, clash }, ...buttonProps }) => {
  const i18n = useI18n();
  return (
    <>
      {clash ? <Banner tone="danger" message={describeClash(i18n, clash)} /> : null}
      {standings[member?.id] === "off" ? <Banner tone="warning" message={i18n.t("placement.outsideHours")} /> : null}
      <FormSubmit form={form} {...buttonProps} />
    </>
  );
};

export default PlacementSubmit;
