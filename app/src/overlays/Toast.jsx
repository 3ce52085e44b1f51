import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "../components";
import { space } from "../theme";
import { styles } from "./styles";

const SHOWN_MS = { success: 2500, other: 6000 };

const Toast = ({ toast, onDone }) => {
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    const timer = setTimeout(() => onDone(null), SHOWN_MS[toast.tone] ?? SHOWN_MS.other);
    return () => clearTimeout(timer);
  }, [toast, onDone]);

  return (
    <View style={[styles.toastLane, { top: top + space.gap }]}>
      <View style={styles.toast}>
        <Banner tone={toast.tone} title={toast.message} isAnnounced />
      </View>
    </View>
  );
};

export default Toast;
