import { Screen, Section } from "../../../components";
import { useI18n } from "../../../hooks";
import ContactSection from "./ContactSection";
import DownloadDataRow from "./DownloadDataRow";
import DownloadPhotosRow from "./DownloadPhotosRow";
import SignOutOthersRow from "./SignOutOthersRow";

const Account = () => {
  const { t } = useI18n();
  return (
    <Screen title={t("account.title")} narrow>
      <ContactSection />
      <Section title={t("account.devices.title")}>
        <SignOutOthersRow />
      </Section>
      <Section title={t("account.data")}>
        <DownloadDataRow />
        <DownloadPhotosRow />
      </Section>
    </Screen>
  );
};

export default Account;
