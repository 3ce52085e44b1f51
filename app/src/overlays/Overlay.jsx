import { useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Modal from "react-native-modal";

import { OverlayIdContext } from "./context";
import { styles } from "./styles";

const TRANSITION_MS = 160;

const ANIMATIONS = {
  dialog: { animationIn: "fadeIn", animationOut: "fadeOut" },
  sheet: { animationIn: "fadeInUp", animationOut: "fadeOutDown" },
};

// Drawn in our own view (`coverScreen={false}`): iOS drops a native modal that opens while another is closing.
const Overlay = ({ id, kind, isOpen, isOnTop, dismiss, remove, content }) => {
  const { width, height } = useWindowDimensions();

  useEffect(() => {
    if (isOpen) return undefined;
    const timer = setTimeout(remove, TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, remove]);

  return (
    <View
      aria-hidden={!isOnTop}
      onAccessibilityEscape={dismiss}
      style={[StyleSheet.absoluteFill, !isOpen && styles.leaving]}
    >
      <Modal
        isVisible={isOpen}
        coverScreen={false}
        deviceWidth={width}
        deviceHeight={height}
        backdropOpacity={0.55}
        animationInTiming={TRANSITION_MS}
        animationOutTiming={TRANSITION_MS}
        backdropTransitionInTiming={TRANSITION_MS}
        backdropTransitionOutTiming={TRANSITION_MS}
        onBackdropPress={dismiss}
        onBackButtonPress={dismiss}
        style={styles[kind]}
        {...ANIMATIONS[kind]}
      >
        <OverlayIdContext value={id}>{content}</OverlayIdContext>
      </Modal>
    </View>
  );
};

export default Overlay;
