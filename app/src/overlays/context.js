import { createContext, useContext } from "react";

export const OverlaysContext = createContext(null);

/**
 * What can open over any screen. The first three resolve with the answer, or with undefined when dismissed.
 * - `confirm(dialogProps)`
 * - `choose({title, options, selected?})`
 * - `sheet(title, (answer) => content)`
 * - `toast(message, tone = "success")`
 */
export const useOverlays = () => useContext(OverlaysContext);
