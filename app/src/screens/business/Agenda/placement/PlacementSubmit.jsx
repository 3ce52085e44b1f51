import { Banner, FormSubmit } from "../../../../components";
import { useI18n } from "../../../../hooks";

/** The save button of a `usePlacement`, under what is wrong with the time. The server has the last word on a clash. */
const PlacementSubmit = ({ form, placement: { timezone, member, standings, clash }, title }) => {
  const { t, format, wordClient } = useI18n();
  const held = clash && format.timeRange({ start: clash.start, end: clash.blockedUntil }, timezone);
  return (
    <>
      {clash ? (
        <Banner tone="danger" message={t("placement.clash", { client: wordClient(clash), time: held })} />
      ) : null}
      {standings[member?.id] === "off" ? <Banner tone="warning" message={t("placement.outsideHours")} /> : null}
      <FormSubmit form={form} title={title} />
    </>
  );
};

export default PlacementSubmit;
