import { Camera, CameraView } from "expo-camera";

const QR_ONLY = { barcodeTypes: ["qr"] };

const ScannerView = ({ onScan, onError, style }) => (
  <CameraView
    facing="back"
    barcodeScannerSettings={QR_ONLY}
    onBarcodeScanned={({ data }) => onScan(data)}
    onMountError={onError}
    style={style}
  />
);

/**
 * async askForCamera() → whether it is allowed
 * View, to mount once it is: onScan(text), many times a second while a QR code is in sight; onError; style
 */
export const scanner = {
  askForCamera: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  View: ScannerView,
};
