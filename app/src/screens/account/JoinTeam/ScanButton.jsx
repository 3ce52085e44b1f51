import { Button } from "../../../components";
import { useAction, useGateways, useI18n, useOverlays } from "../../../hooks";
import Viewfinder from "./Viewfinder";

const ScanButton = ({ onCode }) => {
  const { t } = useI18n();
  const { links, scanner } = useGateways();
  const { confirm, sheet } = useOverlays();

  const offerSettings = async () => {
    const wanted = await confirm({
      icon: "camera-outline",
      title: t("invites.camera.denied"),
      message: t("errors.denied"),
      yes: t("invites.camera.settings"),
      no: t("invites.camera.typeInstead"),
    });
    if (wanted) await links.openSettings();
  };

  const [scan] = useAction(async () => {
    if (!(await scanner.askForCamera())) return offerSettings();
    const code = await sheet(t("invites.scan"), (answer) => <Viewfinder onCode={answer} />);
    return code && onCode(code);
  });

  return <Button variant="outline" icon="scan-outline" title={t("invites.scan")} onPress={scan} />;
};

export default ScanButton;
