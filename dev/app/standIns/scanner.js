import { useEffect } from "react";

import { handset } from "./handset.js";
import { onWindow } from "./onWindow.js";

const BrowserScanner = ({ onScan }) => {
  useEffect(() => onWindow(["scan"], ({ detail }) => onScan(detail)), [onScan]);
  return null;
};

/** A QR code comes into sight as a "scan" event on the window. */
export const scanner = { askForCamera: async () => handset().cameraAllowed, View: BrowserScanner };
