import { useMemo, useState } from "react";
import { View } from "react-native";
import { useStore } from "react-redux";

import { OverlaysContext } from "./context";
import { createOverlays } from "./createOverlays";
import Overlay from "./Overlay";
import { styles } from "./styles";
import Toast from "./Toast";

const OverlayHost = ({ children }) => {
  const [stack, setStack] = useState([]);
  const [toast, setToast] = useState(null);
  const store = useStore();
  const overlays = useMemo(() => createOverlays({ store, setStack, setToast }), [store]);
  const top = stack.findLast(({ isOpen }) => isOpen);

  return (
    <OverlaysContext value={overlays}>
      <View style={styles.app}>
        <View aria-hidden={Boolean(top)} style={styles.app}>
          {children}
        </View>
        {stack.map((overlay) => (
          <Overlay key={overlay.id} isOnTop={overlay === top} {...overlay} />
        ))}
        {toast ? <Toast toast={toast} onDone={setToast} /> : null}
      </View>
    </OverlaysContext>
  );
};

export default OverlayHost;
