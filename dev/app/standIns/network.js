import { onWindow } from "./onWindow.js";

export const network = { onChange: (handler) => onWindow(["online", "offline"], () => handler(navigator.onLine)) };
