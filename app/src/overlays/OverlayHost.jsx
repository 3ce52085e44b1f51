import { nanoid } from "@reduxjs/toolkit";
import { useMemo, useState } from "react";
import { Keyboard, View } from "react-native";

import { Dialog, Menu, Sheet } from "../components";
import { OverlaysContext } from "./context";
import Overlay from "./Overlay";
import { styles } from "./styles";
import Toast from "./Toast";

const createOverlays = (setStack, setToast) => {
  const open = (kind, render) =>
    new Promise((resolve) => {
      const id = nanoid();
      const remove = () => setStack((stack) => stack.filter((overlay) => overlay.id !== id));
      const answer = (value) => {
        setStack((stack) => stack.map((overlay) => (overlay.id === id ? { ...overlay, isOpen: false } : overlay)));
        resolve(value);
      };
      const overlay = { id, kind, isOpen: true, remove, dismiss: () => answer(), content: render(answer) };
      Keyboard.dismiss();
      setStack((stack) => [...stack, overlay]);
    });

  const sheet = (title, render) =>
    open("sheet", (answer) => (
      <Sheet title={title} onClose={answer}>
        {render(answer)}
      </Sheet>
    ));

  return {
    sheet,
    confirm: (question) => open("dialog", (answer) => <Dialog {...question} onAnswer={answer} />),
    choose: ({ title, ...menu }) => sheet(title, (answer) => <Menu {...menu} onChoose={answer} />),
    toast: (message, tone = "success") => setToast({ message, tone }),
  };
};

const OverlayHost = ({ children }) => {
  const [stack, setStack] = useState([]);
  const [toast, setToast] = useState(null);
  const overlays = useMemo(() => createOverlays(setStack, setToast), []);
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
