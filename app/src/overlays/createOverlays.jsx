import { nanoid } from "@reduxjs/toolkit";
import { Keyboard } from "react-native";

import { Dialog, Menu, Sheet } from "../components";
import { selectUnsavedForms } from "../store/unsavedForms";
import DiscardDialog from "./DiscardDialog";

/** Builds the functions of `useOverlays` over the state setters of `OverlayHost`. */
export const createOverlays = ({ store, setStack, setToast }) => {
  const dismissersById = new Map();
  const hasUnsavedForm = (id) => selectUnsavedForms(store.getState()).some(({ overlayId }) => overlayId === id);

  const openOverlay = (kind, render) =>
    new Promise((resolve) => {
      const id = nanoid();
      const remove = () => setStack((stack) => stack.filter((overlay) => overlay.id !== id));
      const answer = (value) => {
        dismissersById.delete(id);
        setStack((stack) => stack.map((overlay) => (overlay.id === id ? { ...overlay, isOpen: false } : overlay)));
        resolve(value);
      };
      const dismiss = async () => {
        if (!hasUnsavedForm(id) || (await confirmDiscard())) answer();
      };
      const overlay = { id, kind, isOpen: true, remove, dismiss, content: render(answer, dismiss) };
      dismissersById.set(id, dismiss);
      Keyboard.dismiss();
      setStack((stack) => [...stack, overlay]);
    });

  const confirmDiscard = () => openOverlay("dialog", (answer) => <DiscardDialog onAnswer={answer} />);

  const sheet = (title, render) =>
    openOverlay("sheet", (answer, dismiss) => (
      <Sheet title={title} onClose={dismiss}>
        {render(answer)}
      </Sheet>
    ));

  return {
    sheet,
    confirm: (question) => openOverlay("dialog", (answer) => <Dialog {...question} onAnswer={answer} />),
    confirmDiscard,
    choose: ({ title, ...menu }) => sheet(title, (answer) => <Menu {...menu} onChoose={answer} />),
    toast: (message, tone = "success") => setToast({ message, tone }),
    dismissAll: () => [...dismissersById.values()].forEach((dismiss) => dismiss()),
  };
};
