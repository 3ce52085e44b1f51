import { useChangeBusinessMutation } from "../../../api/businesses";
import { Section, ToggleRow } from "../../../components";
import { useAction, useI18n, useIsOnline, useOverlays } from "../../../hooks";

const BookingSection = ({ business }) => {
  const { t } = useI18n();
  const { confirm } = useOverlays();
  const isOnline = useIsOnline();
  const [changeBusiness] = useChangeBusinessMutation();
  const [change] = useAction((changes) => changeBusiness({ businessId: business.id, ...changes }).unwrap());

  const askAboutHome = async (hideAddress) => {
    const outcome = hideAddress ? "hide" : "show";
    const agreed = await confirm({
      icon: "home-outline",
      title: t(`manage.street.${outcome}.title`),
      message: t(`manage.street.${outcome}.message`),
      yes: t(`manage.street.${outcome}.yes`),
      no: t("common.cancel"),
    });
    if (agreed) change({ hideAddress });
  };

  return (
    <Section title={t("manage.bookings")}>
      <ToggleRow
        icon="checkmark-done-outline"
        title={t("manage.approve")}
        detail={t(business.hideAddress ? "manage.approveAtHome" : "manage.approveHint")}
        value={business.approveBookings}
        disabled={!isOnline || business.hideAddress}
        onChange={(approveBookings) => change({ approveBookings })}
      />
      <ToggleRow
        icon="home-outline"
        title={t("manage.home")}
        detail={t("manage.homeHint")}
        value={business.hideAddress}
        disabled={!isOnline}
        onChange={askAboutHome}
      />
    </Section>
  );
};

export default BookingSection;
