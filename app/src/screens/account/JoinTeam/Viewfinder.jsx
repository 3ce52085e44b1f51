import { codeOfInviteLink } from "@citrine/core/invites";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "../../../components";
import { useGateways, useI18n } from "../../../hooks";
import { styles } from "./styles";

const Viewfinder = ({ onCode }) => {
  const { t } = useI18n();
  const { scanner } = useGateways();
  const [problem, setProblem] = useState(null);

  const read = (text) => {
    const code = codeOfInviteLink(text);
    if (code) onCode(code);
    else setProblem(t("invites.camera.otherCode"));
  };

  return (
    <>
      <View style={styles.viewfinder}>
        <scanner.View
          onScan={read}
          onError={() => setProblem(t("invites.camera.failed"))}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.target} />
      </View>
      {problem ? <Banner tone="warning" message={problem} /> : <Banner message={t("invites.camera.aim")} />}
    </>
  );
};

export default Viewfinder;
