import { createContext, useContext } from "react";

export const OverlaysContext = createContext(null);

/** The id of the enclosing sheet or dialog, or null on a screen. */
export const OverlayIdContext = createContext(null);

/**
 * What can open over any screen. The first four resolve with the answer, or with undefined when dismissed.
 * - `confirm(dialogProps)`
 * - `confirmDiscard()` asks whether to discard unsaved changes
 * - `choose({title, options, selected?})`
 * - `sheet(title, (answer) => content)`
 * - `toast(message, tone = "success")`
 * - `dismissAll()` closes every sheet and dialog; a sheet with an unsaved form asks first
 */
export const useOverlays = () => useContext(OverlaysContext);
